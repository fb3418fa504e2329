import { DEFAULT_PARAMS, PARAMETERS } from '../../src/constants/parameters';
import { readFields } from '../../src/utils/fields';
import { clamp } from '../../src/utils/numbers';
import { matches } from '../../src/utils/objects';
import { CUT, RELEASED } from './kernel/protocol';
import { createNoteSlots } from './noteSlots';
import { createTableBuilder } from './tables/builder';
import { BUILT_IN_WAVES, createCustomWave } from './tables/waves';

/** The fields of PatchParams that shape the sound. */
export const SOUND_FIELDS = Object.fromEntries(
  Object.entries(PARAMETERS).filter(
    ([, { tab, kind }]) => (tab === 'sound' || tab === 'effects') && kind !== 'link'
  )
);

const asShare = (value) => clamp(value, 0, 1) || 0;

/**
 * The synthesizer as the touch thread sees it. `send(channel, payload)` takes the present state of
 * one of the kernel's channels; only the latest of each has to arrive. `defer(task)` runs a slice of
 * table work later. `copy(array)` keeps a payload apart from the changes that follow it.
 */
export function createEngine({ send, defer = (task) => task(), copy = (array) => array.slice() }) {
  const slots = createNoteSlots((payload) => send('voices', payload), copy);
  const tables = createTableBuilder({ send, defer });
  let sound = {};
  let monoOut = false;
  let waveform = null;
  let customWave = BUILT_IN_WAVES.saw;

  const sendParams = () => send('params', { ...sound, monoOut });

  function updateTables() {
    const { wave, octaveHarmonic, fifthHarmonic } = sound;
    tables.setRecipe({ wave: BUILT_IN_WAVES[wave] ?? customWave, octaveHarmonic, fifthHarmonic });
  }

  function setParams(params) {
    const { values } = readFields(SOUND_FIELDS, params);
    if (matches(values, sound)) return;
    sound = values;
    sendParams();
    updateTables();
  }

  setParams(DEFAULT_PARAMS);

  return {
    noteOn(voiceId, hz, velocity = 1, height = 0.5) {
      if (!(hz > 0 && hz < Infinity)) return;
      tables.hurry(hz, asShare(height), sound);
      slots.start(voiceId, hz, asShare(velocity), asShare(height));
    },

    /** `cents` are counted from the `hz` of the note's start. */
    setPitch(voiceId, cents) {
      if (Number.isFinite(cents)) slots.setPitch(voiceId, cents);
    },

    setHeight: (voiceId, height) => slots.setHeight(voiceId, asShare(height)),

    noteOff: (voiceId) => slots.end(voiceId, RELEASED),

    /** Fades a stolen or replaced voice in a few milliseconds, whatever the release. */
    cut: (voiceId) => slots.end(voiceId, CUT),

    setParams,

    /** The cycle that the custom wave plays. Without one it plays a saw. */
    setWaveform(samples) {
      if (samples === waveform) return;
      waveform = samples;
      customWave = samples ? createCustomWave(samples) : BUILT_IN_WAVES.saw;
      updateTables();
    },

    setMonoOut(isOn) {
      monoOut = Boolean(isOn);
      sendParams();
    },

    /** Ends every voice and tail in a few milliseconds. */
    silence: slots.silence,
  };
}
