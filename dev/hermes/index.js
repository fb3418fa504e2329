import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { compileForHermes } from './compile';

const BINARY = { darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };

/** Neither the interpreter nor the phones' compiler is published for Linux on Arm. */
export const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

// What React Native gives a runtime and the bare interpreter lacks. Its clock counts whole ms.
const PRELUDE = `
  globalThis.console = { log: print, warn: print, error: print };
  globalThis.performance = { now: Date.now };
`;

/**
 * Runs a module on the Hermes interpreter as optimised bytecode, and resolves to what it printed.
 * The module finds `input`, which travels as JSON, in `globalThis.input`.
 */
export async function runOnHermes(entryFile, input = null) {
  const hermes = require.resolve(
    `hermes-engine-cli/${BINARY[process.platform] ?? 'linux64-bin/hermes'}`
  );
  const bundle = await compileForHermes(path.resolve(entryFile));
  const given = `globalThis.input = JSON.parse(${JSON.stringify(JSON.stringify(input))});`;
  const folder = await mkdtemp(path.join(tmpdir(), 'quartal-hermes-'));
  try {
    const script = path.join(folder, path.basename(entryFile));
    await writeFile(script, [PRELUDE, given, bundle].join('\n'));
    const run = await promisify(execFile)(hermes, ['-O', '-w', script], { maxBuffer: Infinity });
    return run.stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
