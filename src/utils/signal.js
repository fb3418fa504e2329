/** A list of listeners. `subscribe` returns the function that ends the subscription. */
export function createSignal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value, detail) => listeners.forEach((listener) => listener(value, detail)),
  };
}
