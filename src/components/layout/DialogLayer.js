import { createContext, Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets the open dialogs, an object of elements by id. */
export const SetDialogs = createContext(null);

/**
 * Draws dialogs over its children. A native Modal would leave Android's immersive mode, and on iOS
 * it keeps the share sheet and the file picker from opening while it closes.
 */
export default function DialogLayer({ children }) {
  const [dialogs, setDialogs] = useState({});
  const open = Object.entries(dialogs);
  return (
    <SetDialogs value={setDialogs}>
      <View
        importantForAccessibility={open.length ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.below}
      >
        {children}
      </View>
      {open.map(([id, dialog]) => (
        <Fragment key={id}>{dialog}</Fragment>
      ))}
    </SetDialogs>
  );
}

const styles = StyleSheet.create({ below: { flex: 1 } });
