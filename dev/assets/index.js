import { launchChromium } from '../../test/support/browser/chromium';
import { PICTURES, toPage } from './pictures';

async function drawAll() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const [path, picture] of Object.entries(PICTURES)) {
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(toPage(picture));
      await page.screenshot({ path, omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

drawAll();
