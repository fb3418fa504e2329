import { createBlock } from '../block';
import { createBody } from './body';
import { createChain } from './chain';
import { createDcBlocker } from './dcBlocker';
import { createDelay } from './delay';
import { createDrive } from './drive';
import { createFilter } from './filter';
import { createInsert } from './insert';
import { createOutput } from './output';
import { createReverb } from './reverb';
import { createSend } from './send';

/** Everything after the sum of the voices. Stereo travels as mid and side until the output. */
export function createBus(sampleRate) {
  const tone = createChain(
    [createDrive, createDcBlocker, createBody, createFilter].map((createUnit) =>
      createInsert(createUnit(sampleRate), sampleRate)
    ),
    sampleRate
  );
  const space = createChain(
    [
      createSend(createDelay(sampleRate), 'delayMix', sampleRate),
      createSend(createReverb(sampleRate), 'reverbMix', sampleRate),
    ],
    sampleRate
  );
  const output = createOutput(sampleRate);
  const side = createBlock();

  return {
    isAwake: space.isAwake,
    isFadingOut: () => space.isAwake() && output.isMuting(),

    /** Fades out in a few blocks, then forgets every tail and sleeps. */
    fadeOut: output.mute,

    set(params) {
      tone.set(params);
      space.set(params);
      output.set(params);
    },

    render(hasInput, mid, left, right) {
      if (!space.isAwake()) output.reset();
      tone.render(hasInput, mid);
      space.render(tone.isAwake(), mid, side.fill(0));
      output.render(mid, side, left, right);
      if (output.isMuted()) {
        tone.sleep();
        space.sleep();
      }
    },
  };
}
