import assert from 'node:assert';

/** A voice listener that keeps what it hears, and throws at any moment that comes out of order. */
export function createVoiceLedger() {
  const held = new Set();
  const started = new Set();
  const cut = new Set();
  return {
    started,
    wasCut: (voice) => cut.has(voice),
    /** The held voices, oldest first. */
    held: () => [...held],
    /** Their pitches as MIDI notes, to a hundredth of a cent. */
    notes: () => [...held].map(({ pitchCents }) => Math.round(690000 + 100 * pitchCents) / 10000),
    listener: {
      start(voice) {
        assert(!started.has(voice) && Number.isFinite(voice.pitchCents), 'a bad start');
        started.add(voice);
        held.add(voice);
      },
      change: (voice) =>
        assert(held.has(voice) && Number.isFinite(voice.pitchCents), 'a bad change'),
      end: (voice) => assert(held.delete(voice), 'an end with no start'),
      cut(voice) {
        assert(started.has(voice) && !held.has(voice) && !cut.has(voice), 'a cut out of order');
        cut.add(voice);
      },
      silence: () => assert(held.size === 0, 'silence over held notes'),
    },
  };
}
