const codes = (prefix, characters) => [...characters].map((character) => prefix + character);

// Physical keys, named by where they lie on a US keyboard, from the bottom row up.
const KEY_ROWS = [
  [...codes('Key', 'ZXCVBNM'), 'Comma', 'Period', 'Slash'],
  [...codes('Key', 'ASDFGHJKL'), 'Semicolon', 'Quote'],
  [...codes('Key', 'QWERTYUIOP'), 'BracketLeft', 'BracketRight', 'Backslash'],
  [...codes('Digit', '1234567890'), 'Minus', 'Equal'],
];

const PAD_OF_KEY = new Map(
  KEY_ROWS.flatMap((keys, row) => keys.map((code, column) => [code, { row, column }]))
);

/** Lets the computer's keys play the centres of the bottom four rows. Returns the disconnect. */
export function connectKeyboard({ keys, instrument, patch, wake }) {
  const down = new Set();

  function release(code) {
    if (down.delete(code)) instrument.handle({ type: 'up', id: code });
  }

  const releaseAll = () => Array.from(down).forEach(release);

  const stopListening = keys.listen({
    /** Tells whether the key is one that plays. */
    press(code, { repeat } = {}) {
      const pad = PAD_OF_KEY.get(code);
      const { rows, columns } = patch.getState().params;
      if (!pad || pad.row >= rows || pad.column >= columns) return false;
      if (!repeat) {
        down.add(code);
        instrument.handle({ type: 'down', id: code, x: pad.column + 0.5, y: pad.row + 0.5 });
        wake?.();
      }
      return true;
    },
    release,
    releaseAll,
  });

  return () => {
    stopListening();
    releaseAll();
  };
}
