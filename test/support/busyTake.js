import { readParams } from '../../src/utils/params';

const WHOLE_CHAIN = {
  touchFmAmount: 0.4,
  gain: 0.3,
  body: 0.3,
  filterCutoffHz: 5000,
  delayMix: 0.2,
  reverbMix: 0.2,
};

const rounded = (value, digits) => Number(value.toFixed(digits));

/** Fingers that each play a note a second, with vibrato, through every stage of the synthesizer. */
export function busyTake({ seconds, fingers, movesPerSecond = 60 }) {
  const events = [];
  for (let tick = 0; tick < seconds * movesPerSecond; tick++) {
    const t = rounded(tick / movesPerSecond, 3);
    for (let id = 0; id < fingers; id++) {
      const own = tick + 5 * id;
      const phase = own % movesPerSecond;
      const column = (7 * Math.floor(own / movesPerSecond) + 3 * id) % 13;
      const x = rounded(column + 0.5 + 0.2 * Math.sin(35 * t + id), 4);
      const y = rounded((id % 5) + 0.5 + 0.3 * Math.sin(3 * t), 4);
      const type = phase === 0 || tick === 0 ? 'down' : 'move';
      events.push(phase === movesPerSecond - 1 ? { t, type: 'up', id } : { t, type, id, x, y });
    }
  }
  return {
    sampleRate: 48000,
    seconds,
    params: readParams(WHOLE_CHAIN).params,
    waveform: null,
    events,
  };
}
