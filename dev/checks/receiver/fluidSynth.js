import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeMidi } from 'midi-file';
import { centsBetween, during, pitchHz } from '../../../test/support/measure';

const SOUNDFONT = process.env.SOUNDFONT ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const SAMPLE_RATE = 48000;
const OPTIONS = `-n -i -q --reverb=0 --chorus=0 -T raw -O float -r ${SAMPLE_RATE}`.split(' ');
const LISTEN_SECONDS = 0.5;

const event = (type, detail) => ({ type, deltaTime: 0, channel: 0, ...detail });

// The font's sine wave is program 80 of bank 8.
const CHOOSE_SINE = Array.from({ length: 16 }, (_, channel) => [
  event('controller', { channel, controllerType: 0, value: 8 }),
  event('programChange', { channel, programNumber: 80 }),
]).flat();

export function requireFluidSynth() {
  if (existsSync(SOUNDFONT) && !spawnSync('fluidsynth', ['--version']).error) return;
  throw new Error(
    'This check needs FluidSynth and FluidR3_GM.sf2. On Debian, install fluidsynth and ' +
      'fluid-soundfont-gm. Elsewhere, also set SOUNDFONT to the path of that file.'
  );
}

function renderLeftChannel(file) {
  const folder = mkdtempSync(path.join(tmpdir(), 'quartal-receiver-'));
  const [input, output] = ['in.mid', 'out.raw'].map((name) => path.join(folder, name));
  try {
    writeFileSync(input, Buffer.from(file));
    const run = spawnSync('fluidsynth', [...OPTIONS, '-F', output, SOUNDFONT, input]);
    if (run.status !== 0) throw new Error(`FluidSynth failed: ${run.stderr}`);
    const stereo = new Float32Array(new Uint8Array(readFileSync(output)).buffer);
    return new Float32Array(stereo.length / 2).map((_, frame) => stereo[2 * frame]);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Plays a parsed MIDI file, and gives the pitch just before each time, in cents from 440 Hz. */
export function hearPitches({ header, tracks }, timesInSeconds) {
  const sound = renderLeftChannel(writeMidi({ header, tracks: [CHOOSE_SINE.concat(tracks[0])] }));
  return timesInSeconds.map((seconds) => {
    const heard = during(sound, SAMPLE_RATE, seconds - LISTEN_SECONDS, seconds);
    return centsBetween(pitchHz(heard, SAMPLE_RATE), 440);
  });
}

/**
 * The receiver's own errors, from two notes that Quartal has no part in: a plain A4, and A4 bent
 * down by a whole range of 24. The font's sine is a little sharp, and FluidSynth 2.3 scales each
 * bend by 127/128.
 */
export function calibrate() {
  const rangeOf24 = [
    event('controller', { controllerType: 101, value: 0 }),
    event('controller', { controllerType: 100, value: 0 }),
    event('controller', { controllerType: 6, value: 24 }),
  ];
  const track = [
    ...rangeOf24,
    event('noteOn', { noteNumber: 69, velocity: 100 }),
    event('pitchBend', { deltaTime: 960, value: -8192 }),
    event('noteOff', { deltaTime: 960, noteNumber: 69, velocity: 64 }),
    event('endOfTrack'),
  ];
  const header = { format: 0, ticksPerBeat: 480 };
  const [a4Cents, bentCents] = hearPitches({ header, tracks: [track] }, [1, 2]);
  return { a4Cents, bendShortfall: 1 - (a4Cents - bentCents) / 2400 };
}
