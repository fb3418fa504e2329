import { useCallback, useState } from 'react';

/** A view's size, 0 by 0 until it is laid out, and the `onLayout` that measures it. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    setSize((old) => (old.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
