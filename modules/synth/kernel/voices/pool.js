import { blocksIn } from '../block';
import {
  CUT,
  HEIGHT,
  HELD,
  HZ,
  NOTE_SLOTS,
  RELEASED,
  SERIAL,
  SLOT_SIZE,
  STATE,
  VELOCITY,
} from '../protocol';
import { SHORTEST_FADE_MS } from './envelope';
import { createOscillators } from './oscillators';
import { createVoice, createVoicePlayer } from './voice';

const POLYPHONY = 16;

/** Keeps the sounding voices in step with the engine's note slots, and sums them in `out`. */
export function createVoicePool(sampleRate, tables, out) {
  const oscillators = createOscillators(out);
  const player = createVoicePlayer(sampleRate, tables, oscillators);
  // Room for every slot to be new and every voice stolen, in each block that a stolen one fades for.
  const size = NOTE_SLOTS + POLYPHONY * (1 + blocksIn(SHORTEST_FADE_MS / 1000, sampleRate));
  // The first `count` are sounding.
  const voices = Array.from({ length: size }, createVoice);
  let count = 0;
  let seenSerial = 0;
  let turn = 0;

  function free(index) {
    const voice = voices[index];
    voices[index] = voices[--count];
    voices[count] = voice;
    voice.table = voice.fadingTable = null;
  }

  function follow(voice, notes) {
    const { slot } = voice;
    const isListed = notes[slot + SERIAL] === voice.serial;
    const state = isListed ? notes[slot + STATE] : RELEASED;
    if (state > voice.state) voice.state = state;
    if (!isListed) return;
    voice.hz = notes[slot + HZ];
    voice.height = notes[slot + HEIGHT];
  }

  function start(notes, slot) {
    const voice = voices[count++];
    voice.slot = slot;
    voice.serial = notes[slot + SERIAL];
    voice.state = notes[slot + STATE];
    voice.velocity = notes[slot + VELOCITY];
    follow(voice, notes);
    player.start(voice);
  }

  /** Fades the oldest voice in `state`, and returns whether there was one. */
  function cutOldest(state) {
    let oldest = null;
    for (let i = 0; i < count; i++) {
      const voice = voices[i];
      if (voice.state === state && (!oldest || voice.serial < oldest.serial)) oldest = voice;
    }
    if (oldest) oldest.state = CUT;
    return oldest !== null;
  }

  function stealExcess() {
    let excess = -POLYPHONY;
    for (let i = 0; i < count; i++) if (voices[i].state !== CUT) excess++;
    for (; excess > 0; excess--) if (!cutOldest(RELEASED)) cutOldest(HELD);
    for (let i = count - 1; i >= 0; i--) {
      if (voices[i].state === CUT && voices[i].ageMs === 0) free(i);
    }
  }

  return {
    set: player.set,

    /** Starts the notes that are new, apart from lifted ones with a serial up to `pastSerial`. */
    update({ notes, newestSerial }, pastSerial) {
      for (let i = 0; i < count; i++) follow(voices[i], notes);
      if (newestSerial === seenSerial) return;
      for (let slot = 0; slot < notes.length; slot += SLOT_SIZE) {
        const serial = notes[slot + SERIAL];
        if (serial <= seenSerial) continue;
        if (serial > pastSerial || notes[slot + STATE] === HELD) start(notes, slot);
      }
      seenSerial = newestSerial;
      stealExcess();
    },

    isSounding: () => count > 0,

    render() {
      out.fill(0);
      turn = turn + 1 < count ? turn + 1 : 0;
      for (let i = count - 1; i >= 0; i--) if (!player.render(voices[i], i === turn)) free(i);
      oscillators.finish();
    },

    shed: () => cutOldest(RELEASED),

    clear() {
      while (count > 0) free(count - 1);
    },
  };
}
