import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { withReference } from './reference';

// `npm run manual` brings the manual's contents and control tables up to date; `--check` only asks.
async function main() {
  const file = path.join(__dirname, '../../docs/manual.md');
  const manual = readFileSync(file, 'utf8');
  const current = await withReference(manual, file);
  if (!process.argv.includes('--check')) return writeFileSync(file, current);
  if (current === manual) return console.log('The manual agrees with the parameter tables.');
  console.error('The manual is behind the parameter tables. Run `npm run manual`.');
  process.exitCode = 1;
}

main();
