import { choiceField, fieldTable, toggleField } from './fieldKinds';

export const AUDIO_SETTINGS = fieldTable({
  monoOut: toggleField('Mono out', false, {
    help: 'Sends the same signal to both sides, for a guitar amplifier or a single speaker.',
  }),
  bufferFrames: choiceField(
    'Buffer',
    [[0, 'Auto'], ...[128, 256, 512, 1024].map((frames) => [frames, String(frames)])],
    0,
    { help: 'A smaller buffer answers sooner. Choose a larger one if the sound crackles.' }
  ),
});
