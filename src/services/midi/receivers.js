import { createMidiEncoder } from './encoder';

// A setup fills a five-pin cable for up to 105 ms, and a dragged slider asks for one at each step.
const SETUP_GAP_MS = 250;

/**
 * An encoder for each destination, so that one can be set up, lost or switched off while the others
 * keep their notes. `send(bytes, id)` reaches one of them.
 */
export function createReceivers({ clock, getConfig, send }) {
  /** Kept while a destination is away, since it may still hold a note or an MPE zone. */
  const encoders = new Map();
  const lostIds = new Set();
  let connectedIds = [];
  let connected = [];
  let isResting = false;
  let isSetupDue = false;

  function encoderOf(id) {
    if (!encoders.has(id)) {
      const options = { clock, config: getConfig(), send: (bytes) => send(bytes, id) };
      encoders.set(id, createMidiEncoder(options));
    }
    return encoders.get(id);
  }

  function keepConnected(ids) {
    connectedIds = ids;
    connected = ids.map(encoderOf);
  }

  function greet(id) {
    // Note-offs that were on their way when it went never arrived.
    if (lostIds.delete(id)) encoderOf(id).stop();
    encoderOf(id).setup(getConfig());
  }

  function setup() {
    isSetupDue = false;
    connected.forEach((encoder) => encoder.setup(getConfig()));
  }

  function setupSoon() {
    isSetupDue = true;
    if (isResting) return;
    setup();
    isResting = true;
    clock.after(SETUP_GAP_MS, () => {
      isResting = false;
      if (isSetupDue) setupSoon();
    });
  }

  function startFrom(voice, noteNumber) {
    if (isSetupDue) setup();
    connected.forEach((encoder) => encoder.startFrom(voice, noteNumber));
  }

  return {
    start: (voice) => startFrom(voice),
    change: (voice) => connected.forEach((encoder) => encoder.change(voice)),
    end: (voice) => connected.forEach((encoder) => encoder.end(voice)),
    silence() {
      connected.forEach((encoder) => encoder.stop());
      setup();
    },
    startFrom,
    setup,
    /** For a change of options: at once if it can, and in any case before the next note. */
    setupSoon,
    /** Stops the sound on each destination that is not in `ids`, while it can still be reached. */
    dismissAllBut(ids) {
      const leaving = connectedIds.filter((id) => !ids.includes(id));
      keepConnected(connectedIds.filter((id) => ids.includes(id)));
      leaving.forEach((id) => encoderOf(id).stop());
    },
    /** Sets up the newcomers. A destination that is missing from `ids` counts as lost. */
    connect(ids) {
      const arriving = ids.filter((id) => !connectedIds.includes(id));
      connectedIds.filter((id) => !ids.includes(id)).forEach((id) => lostIds.add(id));
      keepConnected(ids);
      arriving.forEach(greet);
    },
  };
}
