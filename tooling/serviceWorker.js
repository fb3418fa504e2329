import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

// A browser that refuses the worker, as some do in a private window, still plays online.
const REGISTRATION = `<script>
  addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}));
</script>`;

/** Only a built page registers the worker, so the development server is never cached. */
export async function registerServiceWorker(site) {
  const page = path.join(site, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</body>', `${REGISTRATION}\n</body>`));
}

/** Writes the worker that keeps the whole site for use offline. Resolves to the bytes it keeps. */
export async function writeServiceWorker(site) {
  const { size, warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    ignoreURLParametersMatching: [/./],
    swDest: path.join(site, 'sw.js'),
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    // A new build is fetched behind the running page, which is never reloaded under a player.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return size;
}
