import { renderAnyLength } from './anyLength';
import { BLOCK_FRAMES, createBlock } from './block';
import { createBus } from './bus';
import { TABLE_CHANNELS } from './protocol';
import { createVoicePool } from './voices/pool';
import { createTableShelf } from './voices/tableShelf';

export { BLOCK_FRAMES } from './block';
export { CHANNELS } from './protocol';

/**
 * The synthesizer as the audio thread sees it. `receive` takes the engine's channels in any order,
 * `render` writes every frame that it is asked for, and `shed` fades the oldest released voice and
 * returns whether there was one.
 */
export function createKernel(sampleRate) {
  const shelf = createTableShelf();
  const mid = createBlock();
  const pool = createVoicePool(sampleRate, shelf.tables, mid);
  const bus = createBus(sampleRate);
  let hasParams = false;
  let voices = null;
  let hasNewVoices = false;
  let pastSerial = 0;

  function receiveVoices(payload) {
    // A kernel that starts in the middle of a performance must not replay the notes already lifted.
    if (!voices) pastSerial = payload.newestSerial;
    else if (payload.silences !== voices.silences) bus.fadeOut();
    voices = payload;
    hasNewVoices = true;
  }

  function receiveParams(params) {
    pool.set(params);
    bus.set(params);
    hasParams = true;
  }

  function renderBlock(left, right) {
    // Notes that follow a call for silence wait until the fade has taken the ones before it.
    if (hasNewVoices && hasParams && !bus.isFadingOut()) {
      pool.update(voices, pastSerial);
      hasNewVoices = false;
    }
    const hasVoices = pool.isSounding();
    if (!hasVoices && !bus.isAwake()) {
      left.fill(0, 0, BLOCK_FRAMES);
      right.fill(0, 0, BLOCK_FRAMES);
      return false;
    }
    pool.render();
    bus.render(hasVoices, mid, left, right);
    if (!bus.isAwake()) pool.clear();
    return true;
  }

  return {
    receive(channel, payload) {
      if (channel === 'voices') receiveVoices(payload);
      else if (channel === 'params') receiveParams(payload);
      else shelf.put(TABLE_CHANNELS.indexOf(channel), payload);
    },
    render: renderAnyLength(renderBlock),
    shed: pool.shed,
  };
}
