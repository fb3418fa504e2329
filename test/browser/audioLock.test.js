import { eventually, setUpStage } from '../support/browser';
import { peak } from '../support/measure';

const openApp = setUpStage({ locked: true });

/** Playwright's own calls into a page count as a gesture, and would unlock it. */
async function openUntouched() {
  const app = await openApp();
  const point = await app.padPoint(4.5, 2.5);
  const url = app.page.url();
  const devTools = await app.context.newCDPSession(app.page);
  const read = async (expression) =>
    (await devTools.send('Runtime.evaluate', { expression, returnByValue: true })).result.value;
  // A page passes its leave to play on to the next one of the same site.
  await devTools.send('Page.navigate', { url: 'data:text/html,' });
  await devTools.send('Page.navigate', { url });
  await eventually(async () =>
    expect(await read('document.body.innerText')).toMatch(/Tap to start/i)
  );
  return { ...app, point, read };
}

test('a touch on a locked page reaches the grid, and is heard as soon as it lifts', async () => {
  const { fingers, point, read } = await openUntouched();
  // A loop of delay keeps the short tap sounding until the test looks.
  await read(`{
    const { context, input } = window.ear;
    const hold = new DelayNode(context, { delayTime: 0.1 });
    input.connect(hold).connect(new GainNode(context)).connect(hold).connect(window.ear.analysers.left);
  }`);

  const textBefore = await read('document.body.innerText');
  await fingers.down(1, point);
  await eventually(async () => expect(await read('document.body.innerText')).not.toBe(textBefore));
  expect(await read('window.ear.context.state')).toBe('suspended');

  await fingers.up(1);
  await eventually(async () => {
    const samples = await read(`{
      const samples = new Float32Array(32768);
      window.ear.analysers.left.getFloatTimeDomainData(samples);
      [...samples];
    }`);
    expect(peak(samples)).toBeGreaterThan(0.01);
    expect(await read('document.body.innerText')).not.toMatch(/Tap to start/i);
  });
});

test('a browser with no AudioWorklet shows the grid, and says why it is silent', async () => {
  const { page } = await openApp({
    prepare: (blank) => blank.addInitScript(() => delete window.AudioWorkletNode),
  });
  await page.getByText('This page cannot make sound').waitFor();
  expect(await page.getByText('The browser has no AudioWorklet').count()).toBe(1);
});
