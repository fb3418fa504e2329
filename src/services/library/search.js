import { nameKey } from '../../utils/names';

const ACCENTS = /[\u0300-\u036f]/g;

/** Text without case or accents, so that "ussak" finds "Uşşak". */
const fold = (text) => nameKey(text).replace(ACCENTS, '');

const foldedTexts = new WeakMap();

function textsOf(presets) {
  if (!foldedTexts.has(presets)) {
    const textOf = ({ name, category = '', hint = '' }) => fold(`${name} ${category} ${hint}`);
    foldedTexts.set(presets, presets.map(textOf));
  }
  return foldedTexts.get(presets);
}

/** The presets whose name, category or hint holds each word of `query`. */
export function searchPresets(presets, query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (!words.length) return presets;
  const texts = textsOf(presets);
  return presets.filter((_, index) => words.every((word) => texts[index].includes(word)));
}
