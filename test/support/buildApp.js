import { execSync } from 'node:child_process';

/** The browser tests play the app as `npm run build` ships it. */
export default function buildApp() {
  execSync('npm run build', { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'production' } });
}
