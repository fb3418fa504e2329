const listeners = [];

// Capturing hears the key inside text fields too, which stop it from bubbling.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.repeat && !event.isComposing) listeners.at(-1)?.();
  },
  { capture: true }
);

/** Escape goes to the newest listener alone. Returns the function that stops listening. */
export function onBackKey(listener) {
  listeners.push(listener);
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
  };
}
