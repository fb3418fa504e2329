import {
  HEIGHT,
  HELD,
  HZ,
  NOTE_SLOTS,
  RELEASED,
  SERIAL,
  SLOT_SIZE,
  STATE,
  VELOCITY,
} from './kernel/protocol';

/** The engine's side of the `voices` channel. Each change is published at once, as a whole. */
export function createNoteSlots(publish, copy) {
  const notes = new Float64Array(NOTE_SLOTS * SLOT_SIZE);
  // Voice id to `{ slot, baseHz }`, with the note that ended or started longest ago first.
  const listed = new Map();
  let newestSerial = 0;
  let silences = 0;

  const commit = () => publish({ notes: copy(notes), newestSerial, silences });

  function write(note, field, value) {
    if (notes[note.slot + field] === value) return;
    notes[note.slot + field] = value;
    commit();
  }

  function idToReplace() {
    for (const [id, { slot }] of listed) if (notes[slot + STATE] >= RELEASED) return id;
    return listed.keys().next().value;
  }

  function takeSlot(voiceId) {
    if (!listed.has(voiceId) && listed.size < NOTE_SLOTS) return listed.size * SLOT_SIZE;
    const oldId = listed.has(voiceId) ? voiceId : idToReplace();
    const { slot } = listed.get(oldId);
    listed.delete(oldId);
    return slot;
  }

  commit();

  return {
    start(voiceId, hz, velocity, height) {
      const slot = takeSlot(voiceId);
      listed.set(voiceId, { slot, baseHz: hz });
      notes[slot + SERIAL] = ++newestSerial;
      notes[slot + STATE] = HELD;
      notes[slot + HZ] = hz;
      notes[slot + VELOCITY] = velocity;
      notes[slot + HEIGHT] = height;
      commit();
    },

    setPitch(voiceId, cents) {
      const note = listed.get(voiceId);
      if (note) write(note, HZ, note.baseHz * 2 ** (cents / 1200));
    },

    setHeight(voiceId, height) {
      const note = listed.get(voiceId);
      if (note) write(note, HEIGHT, height);
    },

    end(voiceId, state) {
      const note = listed.get(voiceId);
      if (!note || notes[note.slot + STATE] >= state) return;
      listed.delete(voiceId);
      listed.set(voiceId, note);
      write(note, STATE, state);
    },

    silence() {
      listed.clear();
      notes.fill(0);
      silences++;
      commit();
    },
  };
}
