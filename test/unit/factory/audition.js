import factoryPresets from '../../../assets/factory-presets.json';
import { readParams } from '../../../src/utils/params';
import { during } from '../../support/measure';
import { renderTake } from '../../support/renderTake';
import { RATE } from '../../support/synth';

/** The factory presets with whole `params`. `written` is what the file holds. */
export const PRESETS = factoryPresets.map((preset) => ({
  ...preset,
  written: preset.params,
  params: readParams(preset.params).params,
}));

export const paramsOf = (name) => PRESETS.find((preset) => preset.name === name).params;

/** Both channels of fingers that land together on `points`, each an `[x, y]` in pads, and stay. */
export const hold = (params, points, secondsPastAttack) =>
  renderTake({
    sampleRate: RATE,
    seconds: params.attackMs / 1000 + secondsPastAttack,
    params,
    events: points.map(([x, y], id) => ({ t: 0, type: 'down', id, x, y })),
  });

/** One channel of the same, between two times that count from the end of the attack. */
export function listen(params, points, fromSeconds = 0, toSeconds = 0.4) {
  const attackSeconds = params.attackMs / 1000;
  const { left } = hold(params, points, toSeconds);
  return during(left, RATE, attackSeconds + fromSeconds, attackSeconds + toSeconds);
}
