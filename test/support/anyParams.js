import * as fc from 'fast-check';

import { PARAMETERS } from '../../src/constants/parameters';

const ANY_VALUE = {
  number: ({ min, max, step }) =>
    fc.nat(Math.round((max - min) / step)).map((steps) => Number((min + steps * step).toFixed(2))),
  choice: ({ options }) => fc.constantFrom(...options.map(({ value }) => value)),
  toggle: () => fc.boolean(),
  link: () => fc.constant(null),
};

/** Whole PatchParams, with any values that the controls can set. */
export const anyParams = fc.record(
  Object.fromEntries(
    Object.values(PARAMETERS).map((field) => [field.key, ANY_VALUE[field.kind](field)])
  ),
  { noNullPrototype: true }
);
