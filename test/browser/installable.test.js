import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeServiceWorker } from '../../tooling/serviceWorker';
import { eventually, setUpStage } from '../support/browser';
import { DIST, serve } from '../support/browser/server';
import { rms } from '../support/measure';

const openApp = setUpStage();

let site;
let server;

beforeEach(async () => {
  site = mkdtempSync(path.join(tmpdir(), 'quartal-site-'));
  cpSync(DIST, site, { recursive: true });
  server = await serve(site);
});

afterEach(() => {
  server.close();
  rmSync(site, { recursive: true });
});

async function visitOnce() {
  const app = await openApp({ url: server.url, serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  return app;
}

test('after one visit the app opens and plays with the server gone', async () => {
  const app = await visitOnce();
  server.close();
  const devTools = await app.context.newCDPSession(app.page);
  await devTools.send('Network.clearBrowserCache');

  await app.restart();
  await app.fingers.down(1, await app.padPoint(4.5, 2.5));
  await eventually(async () => expect(rms((await app.ear.hear()).left)).toBeGreaterThan(0.01));
});

test('a new build is fetched during one launch, and runs from the next', async () => {
  const app = await visitOnce();
  const page = path.join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body', '<body data-build="new"'));
  await writeServiceWorker(site);

  async function launch() {
    await app.restart();
    return app.page.evaluate(() => document.body.dataset.build ?? 'old');
  }
  await app.page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.isUpdated = true))
  );
  expect(await launch()).toBe('old');
  await app.page.waitForFunction(() => window.isUpdated, null, { timeout: 60000 });
  expect(await launch()).toBe('new');
});

test('Chromium reads the manifest, and each icon has the size that it states', async () => {
  const app = await visitOnce();
  const devTools = await app.context.newCDPSession(app.page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);

  const { icons } = JSON.parse(data);
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const measured = await app.page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(measured).toBe(sizes);
  }
});

test('the Surface tab goes full screen and back', async () => {
  const app = await visitOnce();
  await app.openTab('surface');
  await app.tap('full-screen');
  await app.page.waitForFunction(() => document.fullscreenElement);
  await app.tap('full-screen');
  await app.page.waitForFunction(() => !document.fullscreenElement);
});
