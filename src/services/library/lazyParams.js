import { readParams } from '../../utils/params';

/**
 * Gives a preset its `params`, validated and clamped when they are first used. Doing that for
 * every preset at launch would double the time that the library takes to load.
 */
export function withLazyParams(preset, rawParams) {
  let params;
  return Object.defineProperty(preset, 'params', {
    enumerable: true,
    get: () => (params ??= readParams(rawParams).params),
  });
}
