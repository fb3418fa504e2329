/** The `keys` backing. Once it is connected, a test calls `press`, `release` and `releaseAll`. */
export function createFakeKeys() {
  const keys = {
    listen(handlers) {
      Object.assign(keys, handlers);
      return () => {};
    },
  };
  return keys;
}
