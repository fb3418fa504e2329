import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { inMemory } from '../../src/services/files/bytes';
import { readImport } from '../../src/services/files/readImport';
import { UNSUPPORTED } from '../../src/services/files/refusals';

// Every file in <folder>/accept must import as a wave, and every file in <folder>/refuse must be
// refused with a cause.

async function judge(file) {
  const incoming = { name: path.basename(file), ...inMemory(readFileSync(file)) };
  try {
    const { kind, choices } = await readImport(incoming, () => {});
    if (kind !== 'wave') return { words: `a ${kind}, not a wave` };
    const samples = await choices[0].read();
    return { verdict: 'accept', words: `${samples.length} samples` };
  } catch (error) {
    const isExplained = error.message === UNSUPPORTED && error.detail;
    return isExplained ? { verdict: 'refuse', words: error.detail } : { words: error.stack };
  }
}

async function main([folder]) {
  if (!folder) throw new Error('Usage: npm run check:waves -- <folder with accept/ and refuse/>');
  for (const expected of ['accept', 'refuse']) {
    const names = readdirSync(path.join(folder, expected));
    if (!names.length) throw new Error(`${path.join(folder, expected)} is empty`);
    for (const name of names) {
      const { verdict, words } = await judge(path.join(folder, expected, name));
      console.log(`${verdict === expected ? 'ok  ' : 'FAIL'} ${expected}/${name}: ${words}`);
      if (verdict !== expected) process.exitCode = 1;
    }
  }
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
