import { eventually, setUpStage } from '../support/browser';
import { saveAs } from '../support/browser/presets';

const openApp = setUpStage();

const valueOf = async (app, key) =>
  Number(await app.find(`control-${key}`).getAttribute('aria-valuenow'));
const offsetOf = (app, testId) => app.find(testId).evaluate((list) => list.scrollTop);
const expectReadouts = (app, notes) =>
  eventually(async () => expect(await app.find('readout').allTextContents()).toEqual(notes));

test('a slanting swipe over a slider scrolls, and the tab remembers how far', async () => {
  const app = await openApp();
  await app.openTab('sound');
  const from = await app.pointIn('control-fifthHarmonic', 0.4);
  await app.fingers.down(1, from);
  await app.fingers.slide(1, { x: from.x + 80, y: from.y - 100 }, 25);
  await eventually(async () => expect(await offsetOf(app, 'page-sound')).toBeGreaterThan(80));
  expect(await valueOf(app, 'fifthHarmonic')).toBe(0);

  // A finger that rests before it lifts throws nothing.
  await app.page.waitForTimeout(400);
  const rested = await offsetOf(app, 'page-sound');
  await app.fingers.up(1);
  await app.tap('tab-effects');
  await app.tap('tab-sound');
  expect(await offsetOf(app, 'page-sound')).toBe(rested);
});

test('the tap that stops a fling loads no preset, and the next one does', async () => {
  const app = await openApp();
  await app.tap('open-presets');
  await app.find('factory-preset-0').waitFor();
  const from = await app.pointIn('preset-list', 0.3, 0.9);
  const middle = await app.pointIn('preset-list', 0.3);

  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 60000);
  await app.fingers.down(1, from);
  for (let step = 1; step <= 8; step++) {
    await app.page.clock.runFor(16);
    await app.fingers.move(1, { ...from, y: from.y - 20 * step });
  }
  await app.fingers.up(1);
  const lifted = await offsetOf(app, 'preset-list');
  await app.page.clock.runFor(100);
  expect(await offsetOf(app, 'preset-list')).toBeGreaterThan(lifted);
  await app.fingers.tap(middle);
  await app.page.clock.resume();
  expect(await app.find('open-presets').innerText()).toBe('Singing Lead');

  await app.fingers.tap(middle);
  await eventually(async () =>
    expect(await app.find('open-presets').innerText()).not.toBe('Singing Lead')
  );
});

test('a slider stays with its first finger, and follows a flick past its end', async () => {
  const app = await openApp();
  await app.openTab('sound');
  const along = (fraction) => app.pointIn('control-fifthHarmonic', fraction);
  await app.fingers.down(1, await along(0.1));
  await app.fingers.down(2, await along(0.9));
  await app.fingers.slide(1, await along(0.5));
  await app.fingers.up(1);
  await app.fingers.up(2);
  await eventually(async () => expect(await valueOf(app, 'fifthHarmonic')).toBe(0.5));

  await app.fingers.down(1, await along(0.5));
  await app.fingers.move(1, await along(1.2));
  await app.fingers.up(1);
  await eventually(async () => expect(await valueOf(app, 'fifthHarmonic')).toBe(1));
});

test('losing the window ends the note under the mouse, which then plays again', async () => {
  const app = await openApp({ hasTouch: false });
  const { mouse } = app.page;
  const { x, y } = await app.padPoint(0.5, 0.5);
  await mouse.move(x, y);
  await mouse.down();
  await expectReadouts(app, ['E2']);
  await app.page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await expectReadouts(app, []);

  await mouse.up();
  await mouse.down();
  await expectReadouts(app, ['E2']);
  await mouse.up();
  await expectReadouts(app, []);
});

test('a right click plays no note and moves no slider', async () => {
  const app = await openApp({ hasTouch: false });
  await app.find('open-menu').click();
  await app.find('control-fifthHarmonic').click({ button: 'right' });
  await app.find('grid').hover();
  await app.page.mouse.down({ button: 'right' });
  await app.page.keyboard.down('z');
  await expectReadouts(app, ['E2']);
  expect(await valueOf(app, 'fifthHarmonic')).toBe(0);
});

test('a stray Enter does not press the button that was clicked last', async () => {
  const app = await openApp({ hasTouch: false });
  await app.find('record').click();
  await app.page.keyboard.press('Enter');
  await app.page.keyboard.down('z');
  await expectReadouts(app, ['E2']);
  expect(await app.find('record').getAttribute('aria-label')).toBe('Stop recording');
});

test('the keys play a preset that was searched for and tapped', async () => {
  const app = await openApp();
  await app.tap('open-presets');
  await app.find('preset-search').fill('singing');
  await app.tap('factory-preset-0');
  await app.page.keyboard.down('z');
  await expectReadouts(app, ['E2']);
});

test('Rename is ready for typing after a click', async () => {
  const app = await openApp();
  await app.tap('open-presets');
  await saveAs(app, 'Mine');
  await app.find('user-preset-0-actions').click();
  await app.find('rename-preset').click();
  await app.find('name-input').waitFor();
  await app.page.keyboard.type('Ours');
  expect(await app.find('name-input').inputValue()).toBe('Ours');
});
