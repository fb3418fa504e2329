import { LAYOUT_KEYS, TUNING_KEYS } from '../../constants/parameters';
import { matches, pick } from '../../utils/objects';
import { editParams } from '../../utils/params';

/** The part of a layout that counts in steps, with the tuning whose steps it counts. */
export const SPACING_KEYS = ['temperament', 'scale', 'rowIntervalSteps', 'padSpan'];

/** Pads never shrink to the steps of a finer temperament: 13 steps of 665 span 23 cents. */
function fitPadSpan(spacing, { temperament, scale }) {
  const losesScale = spacing.padSpan === 'scale' && scale === 'off' && spacing.scale !== 'off';
  const isOneStep = spacing.padSpan === 'step' || (spacing.padSpan === 'scale' && scale === 'off');
  const finestStep = losesScale ? 12 : spacing.temperament;
  return isOneStep && temperament > finestStep ? 'semitone' : spacing.padSpan;
}

/** The row interval and pad width that keep the notes of `spacing` in place in another tuning. */
const fitSpacing = (spacing, tuning) => ({
  rowIntervalSteps: editParams(spacing, { temperament: tuning.temperament }).rowIntervalSteps,
  padSpan: fitPadSpan(spacing, tuning),
});

/**
 * The params that loading `preset` over `live` gives, under the two Keep switches.
 *
 * `spacing` is the player's own, as the last call returned it. Fitting from that, and not from
 * the last fit, brings a layout back exactly after a trip through other temperaments.
 */
export function applyKeeps({ preset, live, spacing, keepLayout, keepTuning }) {
  const tuning = pick(keepTuning ? live : preset, TUNING_KEYS);
  if (!keepLayout) {
    return { params: { ...preset, ...tuning, ...fitSpacing(preset, tuning) }, spacing: null };
  }
  const isUnedited = spacing && matches(fitSpacing(spacing, live), live);
  const own = isUnedited ? spacing : pick(live, SPACING_KEYS);
  return {
    params: { ...preset, ...tuning, ...pick(live, LAYOUT_KEYS), ...fitSpacing(own, tuning) },
    spacing: own,
  };
}
