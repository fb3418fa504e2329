const EVERY_TEMPERAMENT = [12, 24, 53, 665];

/** A scale of Tonal's dictionary, which knows it by this label in lower case. */
const common = (label) => ({
  id: label.toLowerCase().replace(/ /g, '-'),
  label,
  temperaments: EVERY_TEMPERAMENT,
});

const inSteps = (divisions) => (id, label, steps) => ({
  id,
  label,
  temperaments: [divisions, 665],
  cents: steps.map((step) => (step * 1200) / divisions),
});
const maqam = inSteps(24);
const makam = inSteps(53);

const just = (id, label, ratios) => ({
  id,
  label,
  temperaments: [53, 665],
  cents: ratios.map((ratio) => 1200 * Math.log2(ratio)),
});

/**
 * Each scale has an `id`, which presets store, a `label` and the `temperaments` that offer it.
 * Maqams and makams are in their ascending forms; the manual cites the sources.
 */
export const SCALES = [
  maqam('maqam-rast', 'Maqam Rast', [0, 4, 7, 10, 14, 18, 21]),
  maqam('maqam-bayati', 'Maqam Bayati', [0, 3, 6, 10, 14, 16, 20]),
  maqam('maqam-saba', 'Maqam Saba', [0, 3, 6, 8, 14, 16, 20]),
  maqam('maqam-hijaz', 'Maqam Hijaz', [0, 2, 8, 10, 14, 17, 20]),
  just('just-major', 'Just major', [1, 9 / 8, 5 / 4, 4 / 3, 3 / 2, 5 / 3, 15 / 8]),
  just('just-minor', 'Just minor', [1, 9 / 8, 6 / 5, 4 / 3, 3 / 2, 8 / 5, 9 / 5]),
  makam('makam-rast', 'Makam Rast', [0, 9, 17, 22, 31, 40, 48]),
  makam('makam-ussak', 'Makam Uşşak', [0, 8, 13, 22, 31, 35, 44]),
  makam('makam-hicaz', 'Makam Hicaz', [0, 5, 17, 22, 31, 39, 44]),
  ...[
    'Major',
    'Minor',
    'Major pentatonic',
    'Minor pentatonic',
    'Blues',
    'Dorian',
    'Phrygian',
    'Lydian',
    'Mixolydian',
    'Locrian',
    'Harmonic minor',
    'Melodic minor',
    'Phrygian dominant',
    'Hirajoshi',
    'Whole tone',
    'Diminished',
  ].map(common),
];
