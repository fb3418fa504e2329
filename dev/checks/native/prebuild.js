import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ROOT, runExpo } from '../../../tooling/expo';

const INPUTS = ['app.json', 'package.json', 'assets', 'modules/quartal-io'];

/** Generates the native projects in a temporary copy, and calls `inspect` with its root. */
export async function inPrebuiltCopy(inspect) {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'quartal-prebuild-'));
  try {
    for (const input of INPUTS) {
      fs.cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
    const { stdout, stderr } = await runExpo('prebuild', copy, '--no-install');
    assert.doesNotMatch(stdout + stderr, /» (ios|android):/);
    await inspect(copy);
  } finally {
    fs.rmSync(copy, { recursive: true });
  }
}
