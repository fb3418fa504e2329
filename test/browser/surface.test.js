import { eventually, setUpStage, WINDOWS } from '../support/browser';
import { choosePlainSine, hearChord, hearPeak } from '../support/browser/listening';

const openApp = setUpStage();

async function openOnASine(options) {
  const app = await openApp(options);
  await choosePlainSine(app);
  await app.tap('close-panel');
  return app;
}

const expectChord = (app, notes) =>
  eventually(async () => expect(await hearChord(app)).toEqual(notes));
const expectSilence = (app) => eventually(async () => expect(await hearPeak(app)).toBe(0));
const expectTexts = (app, testID, texts) =>
  eventually(async () => expect(await app.find(testID).allTextContents()).toEqual(texts));

// Each is a column and a row. The bottom left pad is note 40, and rows are 5 apart.
const TEN_PADS = [
  [0, 1],
  [5, 1],
  [4, 2],
  [2, 3],
  [0, 4],
  [8, 3],
  [6, 4],
  [8, 4],
  [10, 4],
  [12, 4],
];
const TEN_NOTES = [45, 50, 54, 57, 60, 63, 66, 68, 70, 72];

test.each(['liftAll', 'cancelAll'])(
  'ten fingers sound ten pitches, one bends, and %s gives silence',
  async (end) => {
    const app = await openOnASine({ viewport: WINDOWS.tablet });
    for (const [id, [column, row]] of TEN_PADS.entries()) {
      await app.fingers.down(id, await app.padPoint(column + 0.5, row + 0.5));
    }
    await expectChord(app, TEN_NOTES);

    await app.fingers.slide(0, await app.padPoint(1.5, 1.5));
    await expectChord(app, [46, ...TEN_NOTES.slice(1)]);

    await app.fingers[end]();
    await expectSilence(app);
    await expectTexts(app, 'readout', []);

    await app.fingers.down(0, await app.padPoint(0.5, 4.5));
    await expectChord(app, [60]);
  }
);

test('a finger gets a readout, and its note is outlined wherever it lies', async () => {
  const app = await openApp();
  await app.fingers.down(1, await app.padPoint(5.5, 3.5));
  await expectTexts(app, 'readout', ['C4']);
  expect(await app.find('echo').count()).toBe(3);

  await app.openTab('tuning');
  await app.typeValue('snapSpeed', 0);
  await app.tap('close-panel');
  await app.fingers.slide(1, await app.padPoint(5.8, 3.5));
  await expectTexts(app, 'readout', ['C4 +30¢']);
});

test('a mouse plays, bends past the edge of the grid, and lets go out there', async () => {
  const app = await openOnASine();
  const { mouse } = app.page;
  const moveTo = ({ x, y }) => mouse.move(x, y, { steps: 8 });
  await moveTo(await app.padPoint(0.5, 4.5));
  await mouse.down();
  await expectChord(app, [60]);
  await moveTo(await app.padPoint(-0.5, 4.5));
  await expectChord(app, [59]);
  await mouse.up();
  await expectSilence(app);
});

test('the gap under the top bar plays the top row, and Panic ends the note', async () => {
  const app = await openOnASine();
  const { x, y } = await app.padPoint(12.5, 5);
  await app.fingers.down(1, { x, y: y - 1 });
  await expectChord(app, [72]);
  await app.tap('panic');
  await expectSilence(app);
});

test('a held note keeps its pitch while a panel narrows the grid, and the grid still plays', async () => {
  const app = await openOnASine();
  const point = await app.padPoint(4.5, 4.5);
  await app.fingers.down(1, point);
  await app.openTab('sound');
  await app.fingers.slide(1, { x: point.x, y: point.y + 8 });
  await app.fingers.down(2, await app.padPoint(2.5, 3.5));
  await expectChord(app, [57, 64]);
});

test('neither playing nor a sound slider renders a pad, and a drag seldom writes to storage', async () => {
  const app = await openApp();
  await app.openTab('sound');
  await app.ear.hear();
  // React keeps an element's latest props on it, so a render shows as a new object there.
  const watch = await app.find('pads').evaluateHandle((layer) => {
    const propsOf = (pad) => pad[Object.keys(pad).find((key) => key.startsWith('__reactProps'))];
    const before = new Set([...layer.children].map(propsOf));
    const { setItem } = Storage.prototype;
    const keysWritten = [];
    Storage.prototype.setItem = function (key, value) {
      if (value.includes('fmAmount')) keysWritten.push(key);
      setItem.call(this, key, value);
    };
    return () => ({
      rendered: [...layer.children].filter((pad) => !before.has(propsOf(pad))).length,
      writes: keysWritten.length,
    });
  });
  const seen = () => watch.evaluate((look) => look());

  await app.fingers.down(1, await app.padPoint(1.5, 1.5));
  await app.fingers.slide(1, await app.padPoint(9.5, 1.9));
  await app.fingers.drag(await app.pointIn('whammy'), await app.pointIn('whammy', 0.5, 0.1));
  await app.fingers.down(2, await app.pointIn('control-fmAmount', 0.1));
  await app.fingers.slide(2, await app.pointIn('control-fmAmount', 1), 40);
  await app.fingers.liftAll();
  await expectTexts(app, 'value-fmAmount', ['100%']);
  await eventually(async () => expect((await seen()).writes).toBeGreaterThan(0));
  expect((await seen()).rendered).toBe(0);
  expect((await seen()).writes).toBeLessThan(10);

  await app.openTab('surface');
  await app.tap('control-labels-steps');
  await eventually(async () => expect((await seen()).rendered).toBe(65));
});

test('octave rounding shows its shift, and a tap on that forgets it', async () => {
  const app = await openOnASine();
  await app.openTab('tuning');
  await app.tap('control-octaveRounding');
  await app.fingers.tap(await app.padPoint(12.5, 4.5));
  await app.fingers.down(1, await app.padPoint(2.5, 4.5));
  await expectChord(app, [74]);
  await expectTexts(app, 'octave-shift', ['OCT+1']);

  await app.fingers.up(1);
  await app.tap('octave-shift');
  await app.fingers.down(1, await app.padPoint(2.5, 4.5));
  await expectChord(app, [62]);
});

test('three hints let touches through, leave as each is followed, and stay away', async () => {
  const app = await openApp();
  const expectHint = (words) => expectTexts(app, 'hint', [expect.stringContaining(words)]);
  await expectHint('slide sideways');
  const onHint = await app.pointIn('hint');
  await app.fingers.drag(onHint, { ...onHint, x: onHint.x + 80 });
  await expectHint('up and down');
  await app.fingers.drag(await app.padPoint(3.5, 2.1), await app.padPoint(3.5, 2.9));
  await expectHint('strip');
  await app.fingers.drag(await app.pointIn('whammy'), await app.pointIn('whammy', 0.5, 0.2));
  await expectTexts(app, 'hint', []);
  await app.restart();
  await expectTexts(app, 'hint', []);
});

test('a finger that leaves the grid or the whammy in one move bends all the way', async () => {
  const app = await openOnASine();
  await app.fingers.down(1, await app.padPoint(1.5, 4.5));
  await app.fingers.move(1, await app.padPoint(-0.5, 4.5));
  await expectChord(app, [59]);
  await app.fingers.down(2, await app.pointIn('whammy'));
  await app.fingers.move(2, await app.pointIn('whammy', 0.5, -0.05));
  await expectChord(app, [61]);
});
