import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT } from '../../../tooling/expo';

const MODULE_ROOT = path.join(ROOT, 'modules/quartal-io');

export const readText = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

export const packageFile = (...parts) => path.join(ROOT, 'node_modules', ...parts);

/** Our module's files with this extension. */
export const moduleFiles = (extension) =>
  fs
    .readdirSync(MODULE_ROOT, { recursive: true })
    .filter((file) => file.endsWith(extension) && !file.split(path.sep).includes('build'))
    .map((file) => path.join(MODULE_ROOT, file));

export const run = (command, ...args) =>
  execFileSync(command, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });

export const runScript = (file, ...args) => run(process.execPath, packageFile(file), ...args);
