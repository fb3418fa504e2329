import { setUpStage } from '../support/browser';

const openApp = setUpStage();

test('two fingers spreading on the top bar do not zoom the page', async () => {
  const { page, fingers } = await openApp({ isMobile: true });
  await fingers.down(1, { x: 380, y: 1 });
  await fingers.down(2, { x: 460, y: 1 });
  await fingers.slide(1, { x: 100, y: 1 });
  await fingers.slide(2, { x: 760, y: 1 });
  expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);
});

test('only a text field gets a selection and the long-press menu', async () => {
  const { page, find, tap } = await openApp();
  const allowsMenu = (testId) =>
    find(testId).evaluate((element) =>
      element.dispatchEvent(new MouseEvent('contextmenu', { bubbles: true, cancelable: true }))
    );
  async function selectAll() {
    await page.keyboard.press('ControlOrMeta+a');
    return page.evaluate(() => String(window.getSelection()));
  }

  expect(await allowsMenu('grid')).toBe(false);
  expect(await selectAll()).toBe('');

  await tap('open-presets');
  await tap('save-preset');
  await find('name-input').fill('Glass');
  expect(await allowsMenu('name-input')).toBe(true);
  expect(await selectAll()).toBe('Glass');
});
