import { exportBundles } from './exportBundles';

export default function setUp() {
  return exportBundles('source');
}
