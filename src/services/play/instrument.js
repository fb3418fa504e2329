import { createSignal } from '../../utils/signal';
import { createEngineLink } from './engineLink';
import { createPlayRules } from './playRules';
import { createVoiceStream } from './voiceStream';

/** The live play rules, kept in step with the patch and linked to the engine. */
export function createInstrument({ clock, engine, patch }) {
  const rules = createPlayRules({ clock, params: patch.getState().params });
  const stream = createVoiceStream();
  const link = createEngineLink(engine);
  const input = createSignal();
  let soundOn = true;
  let reclaim = null;

  function playOwnSound() {
    const { params, waveform } = patch.getState();
    engine.setWaveform(waveform);
    engine.setParams(params);
  }

  playOwnSound();
  stream.listen({ ...link, start: (voice) => soundOn && link.start(voice) });
  rules.listen(stream);

  patch.subscribe(({ params, waveform, loadCount }, previous) => {
    const loaded = loadCount !== previous.loadCount;
    if (!loaded && params === previous.params && waveform === previous.waveform) return;
    reclaim?.();
    if (waveform !== previous.waveform) engine.setWaveform(waveform);
    engine.setParams(params);
    rules.setParams(params, { loaded });
  });

  return {
    getState: rules.getState,
    subscribe: rules.subscribe,
    snapshot: rules.snapshot,
    isSounding: rules.isSounding,
    listen: stream.listen,
    /** Hears each event after the rules have played it. */
    onInput: input.subscribe,

    handle(event) {
      if (reclaim !== null && (event.type === 'panic' || event.type === 'releaseAll')) reclaim();
      rules.handle(event);
      input.emit(event);
    },

    setSoundOn(on) {
      if (soundOn && !on) link.silence();
      soundOn = on;
    },

    /**
     * Lends the sound and the voice stream to a playback, leaving the patch alone. Panic, an
     * interruption and any change of the patch call `onReclaim`, which must end the playback's
     * notes and `giveBack`.
     */
    lend(onReclaim) {
      reclaim?.();
      reclaim = onReclaim;
      return {
        sound: engine,
        // A recorded Panic must not silence someone who is playing along.
        listener: { ...stream, silence: () => rules.isSounding() || stream.silence() },
        giveBack() {
          reclaim = null;
          playOwnSound();
        },
      };
    },
  };
}
