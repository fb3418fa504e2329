import { execSync } from 'node:child_process';

import { ensureChromium } from './browser/chromium';

/** The browser tests play the app as `npm run build` ships it. `KEEP_DIST=1` reuses the last build. */
export default function buildApp() {
  ensureChromium();
  if (process.env.KEEP_DIST) return;
  execSync('npm run build', { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'production' } });
}
