import { hasHermes } from '../../dev/hermes';

/** Groups the tests that need Hermes. Where there is none, Jest lists them as skipped. */
export const withHermes = (tests) =>
  (hasHermes ? describe : describe.skip)('Hermes, which npm has for all but Linux on Arm', tests);
