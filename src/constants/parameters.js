import {
  amountField,
  choiceField,
  defaultsOf,
  fieldTable,
  linkField,
  numberField,
  toggleField,
  wholeField,
} from './fieldKinds';
import { NOTE_NAMES } from './notes';
import { SCALES } from './scales';

const section = (tab, title, fields) => fieldTable(fields, { tab, section: title });

const MS = { unit: 'ms', curve: 'log' };

const oscillator = section('sound', 'Oscillator', {
  wave: choiceField(
    'Wave',
    [
      ['sine', 'Sine'],
      ['saw', 'Saw'],
      ['square', 'Square'],
      ['custom', 'Custom'],
    ],
    'saw',
    { aliases: { sawtooth: 'saw' }, help: 'The shape that each voice plays.' }
  ),
  customWaveId: linkField('Custom wave', { help: 'The imported wave that Custom plays.' }),
  octaveHarmonic: amountField('Octave', 0, { help: 'Adds the wave an octave above the note.' }),
  fifthHarmonic: amountField('Fifth', 0, { help: 'Adds the wave a pure fifth above the note.' }),
  fmAmount: amountField('FM', 0, { help: 'Brightens the wave by frequency modulation.' }),
  touchFmAmount: amountField('Touch FM', 0, { help: 'Adds FM as a finger moves up its pad.' }),
});

const tone = section('sound', 'Tone', {
  gain: amountField('Gain', 0, {
    help: 'Drives all voices into distortion, as an amplifier does.',
  }),
  body: amountField('Body', 0, { help: 'Adds the resonances of a wooden box.' }),
  levelDb: numberField('Level', -24, 6, 0, {
    step: 0.5,
    unit: 'dB',
    signed: true,
    help: 'How loud this preset is.',
  }),
});

const envelope = section('sound', 'Envelope', {
  attackMs: numberField('Attack', 1, 5000, 5, { ...MS, help: 'How long a note takes to swell.' }),
  decayMs: numberField('Decay', 0, 10000, 0, {
    ...MS,
    zeroLabel: 'Off',
    help: 'How long a held note and its FM take to fade, as a plucked string does.',
  }),
  releaseMs: numberField('Release', 1, 10000, 200, {
    ...MS,
    help: 'How long a note rings after its finger lifts.',
  }),
});

const temperament = section('tuning', 'Temperament', {
  temperament: choiceField(
    'Temperament',
    [12, 24, 53, 665].map((n) => [n, String(n)]),
    12,
    {
      help: 'The number of equal steps in an octave.',
    }
  ),
  tuningA4Hz: numberField('A4', 400, 480, 440, {
    step: 0.1,
    unit: 'Hz',
    curve: 'log',
    help: 'The pitch that all others are tuned from.',
  }),
  transposeSemis: wholeField('Transpose', -24, 24, 0, {
    unit: 'st',
    signed: true,
    help: 'Moves every note by semitones (st).',
  }),
});

const intonation = section('tuning', 'Intonation', {
  snapSpeed: amountField('Snap speed', 0.5, {
    help: 'How quickly a resting finger is pulled into tune. At 0 it glides freely.',
  }),
  startInTune: toggleField('Start in tune', false, {
    help: 'A note starts on its step wherever the finger lands.',
  }),
  octaveRounding: toggleField('Octave rounding', false, {
    help: 'A new note moves by octaves to land nearest the last one.',
  }),
});

const polyphony = section('tuning', 'Polyphony', {
  polyMode: choiceField(
    'Polyphony',
    [
      ['mono', 'Mono'],
      ['string', 'String'],
      ['poly', 'Poly'],
    ],
    'poly',
    {
      help: 'One note at a time, one to a row, or up to 16.',
    }
  ),
  legato: toggleField('Legato', false, {
    help: 'In Mono and String, fingers hammer on and pull off with no new attack.',
  }),
});

const scale = section('tuning', 'Scale', {
  scale: choiceField(
    'Scale',
    [['off', 'Off'], ...SCALES.map(({ id, label }) => [id, label])],
    'off',
    {
      help: 'Lights the pads of a scale. Temperament 24 adds Arabic scales, and 53 Turkish and just ones.',
    }
  ),
  scaleRoot: choiceField(
    'Root',
    NOTE_NAMES.map((name, index) => [index, name]),
    0,
    { help: 'The note that the scale starts on.' }
  ),
  keepToScale: toggleField('Keep to scale', false, {
    help: 'Snap and Start in tune pull only to notes of the scale.',
  }),
});

const grid = section('surface', 'Grid', {
  rows: wholeField('Rows', 1, 12, 5, { help: 'The number of rows of pads.' }),
  columns: wholeField('Columns', 5, 25, 13, { help: 'The number of pads in a row.' }),
  rowIntervalSteps: wholeField('Row interval', -665, 665, 5, {
    unit: 'steps',
    help: 'How far each row lies above the one below. The default is a fourth.',
  }),
  baseNote: wholeField('Base note', 0, 127, 40, {
    unit: 'note',
    help: 'The note of the bottom left pad.',
  }),
});

const pads = section('surface', 'Pads', {
  padSpan: choiceField(
    'Pad width',
    [
      ['step', 'Step'],
      ['semitone', 'Semitone'],
      ['scale', 'Scale'],
    ],
    'step',
    {
      help: 'A pad is one step, one semitone with the steps as frets inside it, or one note of the scale.',
    }
  ),
  labels: choiceField(
    'Labels',
    [
      ['names', 'Names'],
      ['steps', 'Steps'],
      ['none', 'None'],
    ],
    'names',
    { help: 'What the pads show.' }
  ),
});

const whammy = section('surface', 'Whammy', {
  whammyMode: choiceField(
    'Whammy mode',
    [
      ['relative', 'Relative'],
      ['absolute', 'Absolute'],
    ],
    'relative',
    {
      help: 'Relative bends from where the finger lands and springs back. Absolute stays where it is left.',
    }
  ),
  whammyRangeSemis: wholeField('Whammy range', 1, 24, 2, {
    unit: 'st',
    help: 'How many semitones the whammy bends each way.',
  }),
});

const filter = section('effects', 'Filter', {
  filterCutoffHz: numberField('Cutoff', 20, 20000, 20000, {
    unit: 'Hz',
    curve: 'log',
    help: 'The lowpass filter removes what lies above this.',
  }),
  filterResonance: amountField('Resonance', 0, { max: 0.95, help: 'A peak at the cutoff.' }),
});

const delay = section('effects', 'Delay', {
  delayMix: amountField('Delay mix', 0, { help: 'How loud the echoes are.' }),
  delayTimeMs: numberField('Delay time', 1, 2000, 350, { ...MS, help: 'The time between echoes.' }),
  delayFeedback: amountField('Feedback', 0.3, { max: 0.9, help: 'How much of each echo returns.' }),
});

const reverb = section('effects', 'Reverb', {
  reverbMix: amountField('Reverb mix', 0, { help: 'How loud the room is.' }),
  reverbSize: amountField('Reverb size', 0.5, { help: 'From a small room to a long hall.' }),
});

const SECTIONS = [
  oscillator,
  tone,
  envelope,
  temperament,
  intonation,
  polyphony,
  scale,
  grid,
  pads,
  whammy,
  filter,
  delay,
  reverb,
];

/** Every field of PatchParams, in the order that the menu shows them. */
export const PARAMETERS = Object.assign({}, ...SECTIONS);

/** The same fields as `{ tab, title, fields }`, a section at a time. */
export const PARAMETER_SECTIONS = SECTIONS.map((table) => {
  const fields = Object.values(table);
  return { tab: fields[0].tab, title: fields[0].section, fields };
});

export const DEFAULT_PARAMS = Object.freeze(defaultsOf(PARAMETERS));

/** What "Keep my layout" leaves alone when a preset loads. */
export const LAYOUT_KEYS = [...Object.keys(grid), ...Object.keys(pads)];

/** What "Keep my tuning" leaves alone when a preset loads. */
export const TUNING_KEYS = [...Object.keys(temperament), ...Object.keys(scale)];
