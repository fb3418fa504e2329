import { runExpo } from './expo';

async function build() {
  await runExpo('export', '--platform', 'web', '--output-dir', 'dist');
  console.log('Built the web app in dist/');
}

build().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
