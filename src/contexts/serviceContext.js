import { createContext, useContext } from 'react';

/** The provider and the hook for one concern. */
export function serviceContext(name) {
  const Context = createContext(null);
  Context.displayName = name;
  const useService = () => useContext(Context);
  return [Context, useService];
}
