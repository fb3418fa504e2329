/** Calls back with each key that another tab writes or removes. */
export function onOutsideChange(listener) {
  const onStorage = ({ key }) => key !== null && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
