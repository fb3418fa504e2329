const MAX_VOICES = 16;

// Shared by all pools, as a playback's voices reach the same engine and encoder as the player's.
let lastVoiceId = 0;

class Voice {
  constructor(clock, envelope) {
    this.id = ++lastVoiceId;
    this.touchId = null;
    this.pitchCents = 0;
    this.height = 0;
    this.row = 0;
    this.x = 0;
    this.latched = false;
    this.slurs = 0;
    this.whammyCents = 0;
    this.finger = null;
    this.clock = clock;
    this.envelope = envelope;
    this.startedAtMs = clock.now();
    this.endedAtMs = null;
    this.isCut = false;
  }

  // Worked out when asked, so that no timer has to follow the envelope.
  get state() {
    const nowMs = this.clock.now();
    const { attackMs, releaseMs } = this.envelope();
    if (this.endedAtMs === null) return nowMs - this.startedAtMs < attackMs ? 'attacking' : 'held';
    return this.isCut || nowMs - this.endedAtMs >= releaseMs ? 'free' : 'releasing';
  }
}

const remove = (list, item) => list.splice(list.indexOf(item), 1);

/** The voices that sound. `held` and `tails` each run from the oldest to the newest. */
export function createVoicePool({ clock, stream, envelope }) {
  const held = [];
  const tails = [];

  function end(voice) {
    remove(held, voice);
    tails.push(voice);
    voice.endedAtMs = clock.now();
    stream.end(voice);
  }

  function cut(voice) {
    if (voice.endedAtMs === null) end(voice);
    remove(tails, voice);
    voice.isCut = true;
    stream.cut(voice);
  }

  function forgetSilentTails() {
    while (tails.length > 0 && tails[0].state === 'free') tails.shift();
  }

  return {
    held,
    end,
    /** A new voice, not yet announced. With none to spare, it takes the place of another. */
    take() {
      forgetSilentTails();
      if (held.length + tails.length >= MAX_VOICES) {
        cut(tails[0] ?? held.find((voice) => !voice.latched) ?? held[0]);
      }
      const voice = new Voice(clock, envelope);
      held.push(voice);
      return voice;
    },
    cutWhere(test) {
      forgetSilentTails();
      tails.concat(held).filter(test).forEach(cut);
    },
    endAll: () => held.slice().forEach(end),
  };
}
