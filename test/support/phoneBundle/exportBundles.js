import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo } from '../../../tooling/expo';

export const PHONES = ['ios', 'android'];

const folderOf = (form) => path.join(ROOT, '.cache', 'export', form);

/** `expo export` for both phones, as `bytecode` or as the `source` that it is compiled from. */
export const exportBundles = (form) =>
  runExpo(
    'export',
    ...PHONES.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', folderOf(form)],
    ...(form === 'source' ? ['--no-bytecode', '--no-minify'] : [])
  );

export function readBundle(platform, form) {
  const read = (file) => readFileSync(path.join(folderOf(form), file));
  return read(JSON.parse(read('metadata.json')).fileMetadata[platform].bundle);
}
