import { createEngine } from '../../../modules/synth/engine';
import { createLiveKernel } from '../../../modules/synth/hosts/liveKernel';
import { readParams } from '../../../src/utils/params';
import { clickSize, partials, peak } from '../../support/measure';

const SAMPLE_RATE = 48000;
const FRAMES = 128;

/** A live kernel on a device whose every block takes `blockMs`, and throws while `isBroken`. */
function createDevice() {
  const device = { blockMs: 0, isBroken: false, health: null };
  let nowMs = 0;
  const kernel = createLiveKernel({
    sampleRate: SAMPLE_RATE,
    bufferFrames: 256,
    now: () => (nowMs += device.blockMs),
    collect() {
      if (device.isBroken) throw new RangeError('Out of memory');
    },
    report: (health) => (device.health = health),
  });
  device.engine = createEngine({ send: kernel.receive });
  device.engine.setParams(readParams({ wave: 'sine', touchFmAmount: 0, releaseMs: 10000 }).params);
  device.play = (seconds) => {
    const blocks = Math.ceil((seconds * SAMPLE_RATE) / FRAMES);
    const sides = [0, 1].map(() => new Float32Array(blocks * FRAMES).fill(NaN));
    for (let at = 0; at < blocks * FRAMES; at += FRAMES) {
      kernel.render(...sides.map((side) => side.subarray(at, at + FRAMES)), FRAMES);
    }
    return sides;
  };
  device.pitches = () =>
    partials(device.play(0.3)[0], SAMPLE_RATE)
      .map(({ hz }) => Math.round(hz))
      .sort();
  device.play(0.01);
  return device;
}

test('under overload the released notes fade with no click, and the held ones go on', () => {
  const device = createDevice();
  [200, 300, 400, 500].forEach((hz) => device.engine.noteOn(hz, hz, 0.5));
  device.play(0.1);
  [200, 400].forEach((id) => device.engine.noteOff(id));
  device.blockMs = 2;
  expect(device.pitches()).toEqual([200, 300, 400, 500]);

  device.blockMs = 3;
  expect(clickSize(device.play(0.3)[0])).toBeLessThan(0.002);
  expect(device.pitches()).toEqual([300, 500]);
});

test('a throw gives a silent block and a report, and a new kernel takes up the held note', () => {
  const device = createDevice();
  device.engine.noteOn(1, 440, 1);
  device.play(1);
  device.isBroken = true;
  expect(device.play(0.001).map(peak)).toEqual([0, 0]);
  expect(device.health).toMatchObject({ faults: 1, lastFault: 'RangeError: Out of memory' });

  device.isBroken = false;
  expect(peak(device.play(0.05)[0])).toBeGreaterThan(0.01);
  expect(device.pitches()).toEqual([440]);
});

test('a fault that comes back costs two rebuilds a second', () => {
  const device = createDevice();
  device.isBroken = true;
  expect(device.play(1.9).map(peak)).toEqual([0, 0]);
  expect(device.health.faults).toBe(4);
});
