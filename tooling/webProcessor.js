const { existsSync, mkdirSync, readFileSync, watch, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const SYNTH = path.join(__dirname, '..', 'modules', 'synth');

const bundleProcessor = () =>
  buildSync({
    entryPoints: [path.join(SYNTH, 'hosts', 'web', 'processor.js')],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  }).outputFiles[0].text;

/**
 * An AudioWorklet needs a script of its own, which Metro does not make. This bundles the processor
 * with the kernel, and offers the text as the module `synth-processor-source`. The script so
 * travels inside the app's bundle, and the two cannot come from different builds.
 */
function withWebProcessor(config, folder) {
  const filePath = path.join(folder, 'processorSource.json');

  function write() {
    const json = JSON.stringify(bundleProcessor());
    if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== json)
      writeFileSync(filePath, json);
  }

  mkdirSync(folder, { recursive: true });
  write();
  watch(SYNTH, { recursive: true, persistent: false }, () => {
    try {
      write();
    } catch {
      // esbuild has printed the error, and the development server should outlive a typo.
    }
  });

  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) =>
    name === 'synth-processor-source'
      ? { type: 'sourceFile', filePath }
      : resolveRequest(context, name, platform);
  return config;
}

module.exports = { withWebProcessor };
