import { spawn } from 'node:child_process';

import { eventually, setUpStage } from '../support/browser';
import { serve } from '../support/browser/server';
import { rms } from '../support/measure';

const BUNDLING_MS = 600000;

const openApp = setUpStage();

let command;
let url;

beforeAll(async () => {
  const placeholder = await serve();
  const { port } = new URL(placeholder.url);
  placeholder.close();
  url = `http://localhost:${port}/`;

  command = spawn('npm', ['run', 'web', '--', '--localhost', '--port', port], {
    env: { ...process.env, NODE_ENV: 'development', BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
    stdio: 'ignore',
    detached: true,
  });
  const page = await eventually(async () => (await fetch(url)).text(), 120000);
  const [, script] = page.match(/<script src="\/([^"]+)"/);
  await eventually(async () => (await fetch(url + script)).text(), BUNDLING_MS);
}, BUNDLING_MS);

// npm starts Expo as a grandchild, so the whole group is ended.
afterAll(() => process.kill(-command.pid));

test('`npm run web` serves an instrument that plays, and installs no service worker', async () => {
  const app = await openApp({ url, serviceWorkers: 'allow' });
  await app.fingers.down(1, await app.padPoint(4.5, 2.5));
  await eventually(async () => expect(rms((await app.ear.hear()).left)).toBeGreaterThan(0.01));
  expect(await app.page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});
