import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ScrollArea from './ScrollArea';

// The window moves in strides, so that most scroll events render nothing.
const STRIDE = 100;

/**
 * A scrolling list that draws only the rows in view. `heightOf(item)` gives a row's height and
 * should be a stable function. `ref` gives `scrollToIndex(index)`.
 */
export default function WindowedList({ ref, items, keyOf, heightOf, renderItem, ...props }) {
  const area = useRef(null);
  const window = useWindowDimensions();
  const [stride, setStride] = useState(0);
  const tops = useMemo(() => {
    const sums = [0];
    items.forEach((item, index) => sums.push(sums[index] + heightOf(item)));
    return sums;
  }, [items, heightOf]);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => area.current.scrollTo(tops[index]),
  }));

  const height = tops[items.length];
  const from = Math.min(stride * STRIDE, height - window.height) - STRIDE;
  const to = (stride + 1) * STRIDE + window.height;
  const rows = [];
  let index = Math.max(0, tops.findIndex((top) => top > from) - 1);
  for (; index < items.length && tops[index] < to; index++) {
    rows.push(
      <View
        key={keyOf(items[index])}
        style={[styles.row, { top: tops[index], height: tops[index + 1] - tops[index] }]}
      >
        {renderItem(items[index], index)}
      </View>
    );
  }

  return (
    <ScrollArea ref={area} onOffset={(y) => setStride(Math.floor(y / STRIDE))} {...props}>
      <View style={{ height }}>{rows}</View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', left: 0, right: 0 } });
