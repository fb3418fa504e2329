import { setUpStage } from '../support/browser';
import { closePanel, expectNotes, loadSines } from '../support/browser/sines';

const openApp = setUpStage();

test.each([
  [12, 'dorian', [0, 2, 3, 5, 7, 9, 10, 12]],
  [24, 'maqam-bayati', [0, 3, 6, 10, 14, 16, 20, 24]],
  [53, 'makam-hicaz', [0, 5, 17, 22, 31, 39, 44, 53]],
  [665, 'just-major', [0, 113, 214, 276, 389, 490, 603, 665]],
])('in %i divisions, the scale pads of %s sound steps %j', async (divisions, scale, steps) => {
  const app = await openApp();
  await loadSines(app, { baseNote: 69 });
  await app.openTab('tuning');
  for (const choice of [`temperament-${divisions}`, `scale-${scale}`, 'scaleRoot-9']) {
    await app.tap(`control-${choice}`);
  }
  await app.openTab('surface');
  await app.tap('control-padSpan-scale');
  await closePanel(app);
  for (const [column, step] of steps.entries()) {
    await app.fingers.down(1, await app.padPoint(column + 0.8, 0.5));
    await expectNotes(app, [69 + (12 * step) / divisions]);
    await app.fingers.up(1);
  }
});

test('a drone holds, lit, under a mono solo and its whammy', async () => {
  const app = await openApp();
  const { fingers } = app;
  await loadSines(app, { polyMode: 'mono', octaveRounding: true });
  await fingers.down(1, await app.padPoint(0.5, 0.5));
  await app.tap('hold');
  await fingers.up(1);

  await fingers.down(1, await app.padPoint(2.5, 2.5));
  await expectNotes(app, [60, 72]);
  await fingers.down(2, await app.padPoint(6.5, 2.5));
  await fingers.down(3, await app.pointIn('whammy', 0.5, 0.7));
  await fingers.slide(3, await app.pointIn('whammy', 0.5, 0.1));
  await expectNotes(app, [60, 78]);
  await fingers.liftAll();
  await expectNotes(app, [60]);
  expect(await app.find('latched-pad').count()).toBe(1);

  await app.tap('hold');
  await expectNotes(app, []);
});
