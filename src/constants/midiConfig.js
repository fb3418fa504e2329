import { choiceField, defaultsOf, fieldTable, toggleField, wholeField } from './fieldKinds';

const section = (title, fields) => fieldTable(fields, { section: title });

const channels = section('Channels', {
  mode: choiceField(
    'Output mode',
    [
      ['perNote', 'Channel per note'],
      ['single', 'Single channel'],
    ],
    'perNote',
    { help: 'With a channel per note, each finger bends alone. On one channel, the newest bends.' }
  ),
  baseChannel: wholeField('Base channel', 1, 16, 1, {
    help: 'Notes take the channels above it; from 16 they count down. Single channel plays on it.',
  }),
  channelCount: wholeField('Channels', 1, 15, 8, {
    perNoteOnly: true,
    help: 'How many notes can sound at once.',
  }),
  announceMpe: toggleField('Announce MPE', true, {
    perNoteOnly: true,
    help: 'Tells the synth to switch to MPE. It needs base channel 1 or 16.',
  }),
  skipDrumChannel: toggleField('Skip channel 10', false, {
    perNoteOnly: true,
    help: 'General MIDI synths play drums on it.',
  }),
});

const bend = section('Pitch bend', {
  bendRangeSemis: wholeField('Bend range', 1, 96, 48, {
    unit: 'st',
    help: 'How far a full bend goes. It must be the same here and on the synth.',
  }),
  retriggerOnOverflow: toggleField('New note past the range', true, {
    help: 'A longer slide ends its note and starts the nearest one. When off, it stops at the limit.',
  }),
});

const expression = section('Expression', {
  heightSends: choiceField(
    'Height sends',
    [
      ['cc74', 'CC 74'],
      ['pressure', 'Pressure'],
      ['cc1', 'CC 1'],
      ['cc11', 'CC 11'],
      ['none', 'Nothing'],
    ],
    'cc74',
    {
      help: 'What moving up a pad controls. CC 74 is brightness, CC 1 modulation and CC 11 loudness.',
    }
  ),
  velocityFromY: toggleField('Velocity from height', false, {
    help: 'A touch higher on its pad plays harder. When off, velocity is 100.',
  }),
});

/** The options that shape the messages. A change to any of them sets the receivers up again. */
export const WIRE_FIELDS = { ...channels, ...bend, ...expression };

/** The same fields, in a list for each section. */
export const WIRE_SECTIONS = [channels, bend, expression].map((table) => Object.values(table));

/** Every field of MidiConfig but its list of enabled destinations. */
export const MIDI_FIELDS = {
  ...section('Destinations', {
    virtualSource: toggleField('Virtual source', false, {
      help: 'Other apps on this iPhone or iPad can choose Quartal as their MIDI input.',
    }),
    builtInSound: toggleField('Built-in sound', true, {
      help: 'Turn it off to hear only your synths.',
    }),
  }),
  ...WIRE_FIELDS,
};

export const DEFAULT_MIDI_CONFIG = Object.freeze({
  ...defaultsOf(MIDI_FIELDS),
  enabledDestinationIds: [],
});

const MPE = {
  mode: 'perNote',
  baseChannel: 1,
  announceMpe: true,
  skipDrumChannel: false,
  heightSends: 'cc74',
};

export const MIDI_PROFILES = [
  {
    id: 'mpe48',
    label: 'MPE 48',
    help: 'For most synths and apps with MPE, the standard that lets each finger bend alone.',
    options: { ...MPE, bendRangeSemis: 48 },
  },
  {
    id: 'mpe24',
    label: 'MPE 24',
    help: 'For MPE synths whose bend stops at 24 semitones.',
    options: { ...MPE, bendRangeSemis: 24 },
  },
  {
    id: 'multitimbral',
    label: 'Multitimbral',
    help: 'For workstations and General MIDI synths. Give each channel the same sound there.',
    options: {
      mode: 'perNote',
      announceMpe: false,
      skipDrumChannel: true,
      heightSends: 'none',
      bendRangeSemis: 12,
    },
  },
  {
    id: 'classic',
    label: 'Classic',
    help: 'For any synth. All notes share one channel and a bend of 2 semitones.',
    options: { mode: 'single', heightSends: 'none', bendRangeSemis: 2 },
  },
];
