import { searchPresets } from '../../services/library/search';

const HEIGHTS = {
  userHeading: 44,
  user: 48,
  factoryHeading: 32,
  factory: 56,
  message: 40,
  remark: 20,
};

export const heightOf = (row) => HEIGHTS[row.kind];

export const keyOf = (row) => row.preset?.id ?? row.text;

const NOTHING_SAVED = {
  kind: 'message',
  text: 'No saved presets yet',
  note: 'Shape a sound in the menu, then tap Save.',
};

const NOTHING_FOUND = {
  kind: 'message',
  text: 'No presets match',
  note: 'Try part of a name, a category or a hint.',
};

const section = (text, kind, presets) => [
  { kind: `${kind}Heading`, text, count: presets.length },
  ...presets.map((preset, index) => ({ kind, preset, index })),
];

/** The browser's rows: the player's own presets first, then the factory's. */
export function listRows({ user, factory, loaded, query, keepLayout, keepTuning }) {
  if (!loaded) return [{ kind: 'message', text: 'Loading presets…' }];
  const sections = [
    section('My presets', 'user', searchPresets(user, query)),
    section('Factory presets', 'factory', searchPresets(factory, query)),
  ];
  if (query.trim()) {
    const found = sections.filter((rows) => rows.length > 1).flat();
    return found.length ? found : [NOTHING_FOUND];
  }
  const kept = [keepLayout && 'layout', keepTuning && 'tuning'].filter(Boolean).join(' and ');
  return [
    kept && { kind: 'remark', text: `Presets load with your ${kept}` },
    ...sections[0],
    !user.length && NOTHING_SAVED,
    ...sections[1],
  ].filter(Boolean);
}
