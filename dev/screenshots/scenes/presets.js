import { fillStorage, reopenWith, saveAs } from '../../../test/support/browser/presets';

const NAMES = ['Encore', 'Uşşak taksim', 'Wide Warm Windswept Morning Meadow Organ'];

const open = (app) => app.tap('open-presets');

async function stock(app) {
  await open(app);
  for (const name of NAMES) await saveAs(app, name);
  await app.tap('user-preset-2-star');
  await app.tap('user-preset-0-star');
}

const then =
  (arrange, ...targets) =>
  async (app) => {
    await arrange(app);
    for (const target of targets) await app.tap(target);
  };

const searching = (query) => async (app) => {
  await open(app);
  await app.find('preset-search').fill(query);
};

const damage = (app) => reopenWith(app, [['quartal/preset/torn', '{"version":1,"da']]);

export default {
  'presets-fresh': open,
  'presets-saved': stock,
  'presets-found': searching('lead'),
  'presets-not-found': searching('zzz'),
  'presets-save-as-new': then(open, 'save-preset'),
  'presets-save-or-overwrite': then(stock, 'save-preset'),
  'presets-actions': then(stock, 'user-preset-0-actions'),
  'presets-factory-actions': then(open, 'factory-preset-0-actions'),
  'presets-rename': then(stock, 'user-preset-1-actions', 'rename-preset'),
  'presets-overwrite': then(stock, 'user-preset-1-actions', 'overwrite-preset'),
  'presets-delete': then(stock, 'user-preset-0-actions', 'delete-preset'),
  'presets-set-empty': then(open, 'open-set-list'),
  'presets-set-list': then(stock, 'open-set-list', 'control-keepLayout'),
  'presets-backup': then(open, 'open-backup'),

  async 'presets-damaged'(app) {
    await then(damage, 'open-backup')(app);
    await app.pointIn('delete-damaged');
  },

  async 'presets-last-unsaved'(app) {
    await app.openTab('sound');
    await app.tap('control-wave-sine');
    await then(open, 'open-set-list', 'control-keepTuning', 'back', 'factory-preset-1')(app);
  },

  async 'presets-storage-full'(app) {
    await reopenWith(app);
    await fillStorage(app);
    await app.tap('save-preset');
    await app.answer('One too many');
  },
};
