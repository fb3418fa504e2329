import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo } from '../../../tooling/expo';

export const PHONES = ['ios', 'android'];

const FOLDER = path.join(ROOT, '.cache', 'export');

export function bundleFileOf(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(FOLDER, 'metadata.json')));
  return path.join(FOLDER, fileMetadata[platform].bundle);
}

/** Exports both phone apps as the JavaScript that a release then compiles to bytecode. */
export default function exportPhoneApps() {
  const platforms = PHONES.flatMap((platform) => ['--platform', platform]);
  return runExpo('export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', FOLDER);
}
