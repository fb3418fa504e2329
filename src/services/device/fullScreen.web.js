const isOn = () => Boolean(document.fullscreenElement);

export const fullScreen = {
  /** False on an iPhone, where only an app added to the Home Screen fills the screen. */
  available: Boolean(document.fullscreenEnabled),
  isOn,

  /** Call it from a tap. It rejects when the browser refuses. */
  async toggle() {
    if (isOn()) await document.exitFullscreen();
    else await document.documentElement.requestFullscreen({ navigationUI: 'hide' });
  },

  onChange(callback) {
    const listener = () => callback(isOn());
    document.addEventListener('fullscreenchange', listener);
    return () => document.removeEventListener('fullscreenchange', listener);
  },
};
