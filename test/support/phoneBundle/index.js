import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { copyOnto, createModuleProxy } from './nativeSide';
import { bundleFileOf } from './setup';

export { PHONES } from './setup';

const WORKLETS_MODULE_ID = -2;
const WORKER_RUNTIME_KIND = 3;

/** Evaluates the bundle with its entry points held back. Returns each module's text by its id. */
function defineModules(code, global) {
  const texts = new Map();
  const metro = {};
  const standIns = {
    __r() {},
    __d(factory, id, ...rest) {
      texts.set(id, String(factory));
      metro.__d(factory, id, ...rest);
    },
  };
  for (const name of Object.keys(standIns)) {
    Object.defineProperty(global, name, {
      configurable: true,
      get: () => standIns[name],
      set: (real) => (metro[name] = real),
    });
  }
  vm.runInContext(code, global);
  Object.assign(standIns, metro);
  return texts;
}

/**
 * A bare runtime that holds the exported app, started as react-native-worklets starts one: no
 * React Native, no timers, and none of the app's modules run. Its clock stands still.
 */
export function startWorkletRuntime(platform) {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  Object.assign(global, {
    global,
    _WORKLET: true,
    __RUNTIME_KIND: WORKER_RUNTIME_KIND,
    __workletsModuleProxy: createModuleProxy(global),
    performance: { now: () => 0 },
  });
  const texts = defineModules(readFileSync(bundleFileOf(platform), 'utf8'), global);
  const worklets = global.__r(WORKLETS_MODULE_ID);

  /** The exports of the one module whose text matches. */
  function moduleWith(pattern) {
    const ids = [...texts.keys()].filter((id) => pattern.test(texts.get(id)));
    if (ids.length !== 1) throw new Error(`${ids.length} modules of the bundle match ${pattern}`);
    return global.__r(ids[0]);
  }

  return {
    global,
    moduleWith,
    /** The function that some module of the bundle declares and exports under this name. */
    exported: (name) =>
      moduleWith(
        new RegExp(`(exports, "${name}"|exports\\.${name} =)[^]*(function|var) ${name}\\b`)
      )[name],
    /** Sends a value, such as a worklet, to another runtime, and returns the copy there. */
    sendTo: (other, value) => copyOnto(other.global, worklets.createSerializable(value)),
  };
}
