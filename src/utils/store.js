import { createSignal } from './signal';

/** A service's state. Listeners get the new state and the one before it. */
export function createStore(initialState) {
  const changes = createSignal();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState(part) {
      const previous = state;
      state = { ...state, ...part };
      changes.emit(state, previous);
    },
  };
}
