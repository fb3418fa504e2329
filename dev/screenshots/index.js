import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { startStage, WINDOWS } from '../../test/support/browser/app';
import { ROOT } from '../../tooling/expo';
import { allScenes } from './allScenes';

const FOLDER = path.join(ROOT, '.cache', 'screenshots');

// `npm run screenshots -- menu small` pictures the scenes whose names start with "menu", in the
// small window. With no words it pictures every scene in every window. Run `npm run build` first.
async function main() {
  const words = process.argv.slice(2);
  const sizes = words.filter((word) => word in WINDOWS);
  const prefixes = words.filter((word) => !(word in WINDOWS));
  const scenes = allScenes().filter(
    ([name]) => !prefixes.length || prefixes.some((prefix) => name.startsWith(prefix))
  );
  mkdirSync(FOLDER, { recursive: true });

  const stage = await startStage();
  try {
    for (const [name, arrange] of scenes) {
      for (const size of sizes.length ? sizes : Object.keys(WINDOWS)) {
        const app = await stage.openApp({ viewport: WINDOWS[size] });
        await arrange(app);
        const file = path.join(FOLDER, `${name}.${size}.png`);
        await app.page.waitForTimeout(200);
        await app.page.screenshot({ path: file });
        console.log(path.relative(ROOT, file), ...app.problems);
        await app.context.close();
      }
    }
  } finally {
    await stage.close();
  }
}

main();
