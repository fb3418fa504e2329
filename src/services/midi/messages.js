import { BEND_CENTRE } from './pitch';

/** MIDI 1.0 channel messages as arrays of bytes. Channels are numbered from 1. */

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const CHANNEL_PRESSURE = 0xd0;
export const PITCH_BEND = 0xe0;

const CC = {
  modulation: 1,
  dataEntry: 6,
  expression: 11,
  dataEntryFine: 38,
  sustain: 64,
  brightness: 74,
  rpnFine: 100,
  rpnCoarse: 101,
  allSoundOff: 120,
  resetControllers: 121,
  allNotesOff: 123,
};

const RPN = { bendRange: [0, 0], mpeConfiguration: [0, 6], none: [127, 127] };

// What MIDI asks of a keyboard that does not sense how fast a key rises.
const RELEASE_VELOCITY = 64;

const status = (kind, channel) => kind | (channel - 1);

const controlChange = (channel, number, value) => [status(CONTROL_CHANGE, channel), number, value];

const selectRpn = (channel, [coarse, fine]) => [
  ...controlChange(channel, CC.rpnCoarse, coarse),
  ...controlChange(channel, CC.rpnFine, fine),
];

export const noteOn = (channel, number, velocity) => [status(NOTE_ON, channel), number, velocity];

export const noteOff = (channel, number) => [status(NOTE_OFF, channel), number, RELEASE_VELOCITY];

export const resetControllers = (channel) => controlChange(channel, CC.resetControllers, 0);

export const mpeConfiguration = (manager, size) => [
  ...selectRpn(manager, RPN.mpeConfiguration),
  ...controlChange(manager, CC.dataEntry, size),
];

export const bendRange = (channel, semis) => [
  ...selectRpn(channel, RPN.bendRange),
  ...controlChange(channel, CC.dataEntry, semis),
  ...controlChange(channel, CC.dataEntryFine, 0),
  ...selectRpn(channel, RPN.none),
];

export const allOff = (channel) =>
  [CC.sustain, CC.allNotesOff, CC.allSoundOff].flatMap((cc) => controlChange(channel, cc, 0));

/**
 * A control is something continuous on one channel. It is a number, so that it can key a map: the
 * status byte, with the controller's number above it.
 */
const control = (kind, channel, number = 0) => status(kind, channel) | (number << 8);

export const channelOfControl = (id) => (id & 0x0f) + 1;

export const bendControl = (channel) => control(PITCH_BEND, channel);

/** Receivers agree only on where a reset leaves the bend. */
export const valueAfterReset = (id) => ((id & 0xf0) === PITCH_BEND ? BEND_CENTRE : undefined);

const HEIGHT_CONTROLLERS = { cc74: CC.brightness, cc1: CC.modulation, cc11: CC.expression };

/** The control that carries a finger's height, or null. */
export function heightControl(channel, heightSends) {
  if (heightSends === 'none') return null;
  return heightSends === 'pressure'
    ? control(CHANNEL_PRESSURE, channel)
    : control(CONTROL_CHANGE, channel, HEIGHT_CONTROLLERS[heightSends]);
}

export function appendControl(bytes, id, value) {
  const kind = id & 0xf0;
  if (kind === PITCH_BEND) bytes.push(id, value & 0x7f, value >> 7);
  else if (kind === CHANNEL_PRESSURE) bytes.push(id, value);
  else bytes.push(id & 0xff, id >> 8, value);
}
