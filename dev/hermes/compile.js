import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo } from '../../tooling/expo';

const CONFIG_FILES = ['package-lock.json', 'babel.config.js', 'metro.config.js'];

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

function digestOf(files) {
  const hash = createHash('sha1');
  files.filter(existsSync).forEach((file) => hash.update(readFileSync(file)));
  return hash.digest('hex');
}

/** The command that Gradle and Xcode run for a release. Returns the code and its source files. */
async function bundleForRelease(entryFile, folder) {
  const bundleFile = path.join(folder, 'bundle');
  const mapFile = path.join(folder, 'bundle.map');
  await runExpo(
    'export:embed',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entryFile, '--bundle-output', bundleFile],
    ...['--sourcemap-output', mapFile, '--sourcemap-use-absolute-path']
  );
  return { code: readFileSync(bundleFile, 'utf8'), sources: readJson(mapFile).sources };
}

/** The interpreter on npm is older than the phones', and needs classes and async lowered. */
async function lowerSyntax(code) {
  const options = { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false };
  const lowered = await transformAsync(code, {
    cwd: ROOT,
    filename: 'bundle.js',
    configFile: false,
    sourceType: 'script',
    presets: [['babel-preset-expo', { ...options, worklets: false, reanimated: false }]],
  });
  return lowered.code;
}

/** One script for the interpreter. It is kept until one of its source files changes. */
export async function compileForHermes(entryFile) {
  const name = path.relative(ROOT, entryFile).replace(/\W/g, '-');
  const folder = path.join(ROOT, '.cache', 'hermes', name);
  const keptFile = path.join(folder, 'kept');
  const kept = existsSync(keptFile) && readJson(keptFile);
  if (kept && kept.digest === digestOf(kept.files)) return kept.code;

  mkdirSync(folder, { recursive: true });
  const bundle = await bundleForRelease(entryFile, folder);
  const files = [...CONFIG_FILES, ...bundle.sources].map((file) => path.join(ROOT, file));
  const code = await lowerSyntax(bundle.code);
  writeFileSync(keptFile, JSON.stringify({ files, digest: digestOf(files), code }));
  return code;
}
