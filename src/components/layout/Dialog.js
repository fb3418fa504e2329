import { useContext, useId, useLayoutEffect } from 'react';

import DialogCard from './DialogCard';
import { SetDialogs } from './DialogLayer';

/**
 * A card over everything, open for as long as it is mounted. `actions` are its buttons. Back and
 * Escape call `onClose`; a tap outside does not, so that nothing typed is lost to a stray finger.
 */
export default function Dialog(props) {
  const setDialogs = useContext(SetDialogs);
  const id = useId();
  useLayoutEffect(() => {
    setDialogs((dialogs) => ({ ...dialogs, [id]: <DialogCard {...props} /> }));
  }, [setDialogs, id, props]);
  useLayoutEffect(
    () => () => setDialogs(({ [id]: closed, ...others }) => others),
    [setDialogs, id]
  );
  return null;
}
