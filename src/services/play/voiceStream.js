const MOMENTS = ['start', 'change', 'end', 'cut', 'silence'];

/** A voice listener that passes each moment on to those who `listen`, in the order they joined. */
export function createVoiceStream() {
  let listeners = [];
  const stream = {
    listen(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
  MOMENTS.forEach((moment) => {
    stream[moment] = (voice) => {
      const present = listeners;
      for (let i = 0; i < present.length; i++) present[i][moment]?.(voice);
    };
  });
  return stream;
}
