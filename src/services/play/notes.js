import { clamp } from '../../utils/numbers';
import { isSettled, slideFinger, snapFinger, snapRetention } from './finger';
import { createVoicePool } from './voicePool';

const SNAP_TICK_MS = 10;

const isLatched = (voice) => voice.latched;

/** The voice that this finger is playing now, unless it was stolen or hammered over. */
function voiceLedBy(finger) {
  const { voice } = finger;
  return voice !== null && voice.finger === finger && voice.endedAtMs === null ? voice : null;
}

/**
 * Gives fingers their voices, by the polyphony mode, legato and Hold, and keeps each voice at its
 * finger's pitch. Under legato several fingers share a voice, and the newest one leads it.
 */
export function createNotes({ clock, stream, params: initialParams }) {
  let params = initialParams;
  let retention = snapRetention(params.snapSpeed);
  let whammyCents = 0;
  let cancelTick = null;
  const fingers = new Map();
  const pool = createVoicePool({ clock, stream, envelope: () => params });
  const { held } = pool;

  const fingersOn = (voice) => Array.from(fingers.values()).filter((one) => one.voice === voice);

  /** Copies the finger's pitch and place to its voice, and tells whether anything moved. */
  function follow(voice) {
    const { playedStep, layout, octaves, tuningCents, height, x } = voice.finger;
    if (!voice.latched) voice.whammyCents = whammyCents;
    const pitchCents =
      playedStep * layout.centsPerStep + 1200 * octaves + tuningCents + voice.whammyCents;
    if (pitchCents === voice.pitchCents && height === voice.height && x === voice.x) return false;
    voice.pitchCents = pitchCents;
    voice.height = height;
    voice.x = x;
    return true;
  }

  function update(voice) {
    if (follow(voice)) stream.change(voice);
    keepSnapping(voice);
  }

  function keepSnapping(voice) {
    if (cancelTick === null && retention < 1 && !isSettled(voice.finger)) {
      cancelTick = clock.after(SNAP_TICK_MS, tick);
    }
  }

  function tick() {
    cancelTick = null;
    const nowMs = clock.now();
    for (let i = 0; i < held.length; i++) {
      const { finger } = held[i];
      // Each move applies snap too, so a finger in motion needs no second update.
      if (nowMs - finger.movedAtMs >= SNAP_TICK_MS) snapFinger(finger, nowMs, retention);
      update(held[i]);
    }
  }

  function restIfSilent() {
    if (held.length > 0) return;
    cancelTick?.();
    cancelTick = null;
  }

  function lead(voice, finger) {
    finger.voice = voice;
    voice.finger = finger;
    voice.touchId = finger.id;
    voice.row = finger.row;
    follow(voice);
  }

  function start(voice, finger) {
    lead(voice, finger);
    stream.start(voice);
    keepSnapping(voice);
  }

  function slur(voice, finger) {
    lead(voice, finger);
    voice.slurs++;
    stream.change(voice);
    keepSnapping(voice);
  }

  function press(finger) {
    fingers.set(finger.id, finger);
    if (params.polyMode !== 'poly') {
      const isRival = (voice) =>
        !voice.latched && (params.polyMode === 'mono' || voice.row === finger.row);
      const hammered = params.legato ? held.filter(isRival).pop() : undefined;
      pool.cutWhere((voice) => voice !== hammered && isRival(voice));
      if (hammered) return slur(hammered, finger);
    }
    start(pool.take(), finger);
  }

  function endAll() {
    fingers.clear();
    pool.endAll();
    restIfSilent();
  }

  return {
    press,
    endAll,
    isSounding: () => held.length > 0,
    hasLatched: () => held.some(isLatched),
    list: () => held.map((voice) => ({ voice, fingers: fingersOn(voice) })),

    /** Takes up a note that was sounding before, so it replaces no other. */
    resume(finger, { slurred, latchedBendCents }) {
      fingers.set(finger.id, finger);
      if (slurred && held.length > 0) return slur(held[held.length - 1], finger);
      const voice = pool.take();
      voice.latched = latchedBendCents !== undefined;
      voice.whammyCents = latchedBendCents ?? 0;
      start(voice, finger);
    },

    move(id, x, y) {
      const finger = fingers.get(id);
      if (finger === undefined) return;
      slideFinger(finger, x, clock.now(), retention);
      finger.height = clamp(y - finger.row, 0, 1);
      const voice = voiceLedBy(finger);
      if (voice !== null) update(voice);
    },

    /** Returns the finger that the note was pulled off to, if there is one. */
    lift(id) {
      const finger = fingers.get(id);
      if (finger === undefined) return undefined;
      fingers.delete(id);
      const voice = voiceLedBy(finger);
      if (voice === null || voice.latched) return undefined;
      const below = voice.slurs > 0 ? fingersOn(voice).pop() : undefined;
      if (below) {
        snapFinger(below, clock.now(), retention);
        slur(voice, below);
      } else {
        pool.end(voice);
        restIfSilent();
      }
      return below;
    },

    latch() {
      fingers.forEach((finger) => {
        finger.voice = voiceLedBy(finger);
      });
      held.forEach((voice) => {
        voice.latched = true;
        stream.change(voice);
      });
    },

    /** As with a sostenuto pedal, a note whose finger is still down goes on. */
    unlatch() {
      held.filter(isLatched).forEach((voice) => {
        if (fingersOn(voice).length === 0) return pool.end(voice);
        voice.latched = false;
        follow(voice);
        stream.change(voice);
      });
      restIfSilent();
    },

    cutAll() {
      endAll();
      pool.cutWhere(() => true);
    },

    setWhammy(cents) {
      if (cents === whammyCents) return;
      whammyCents = cents;
      held.forEach(update);
    },

    setParams(next, retuneCents) {
      const nowMs = clock.now();
      new Set([...fingers.values(), ...held.map((voice) => voice.finger)]).forEach((finger) => {
        snapFinger(finger, nowMs, retention);
        finger.tuningCents += retuneCents;
      });
      params = next;
      retention = snapRetention(next.snapSpeed);
      held.forEach(update);
    },
  };
}
