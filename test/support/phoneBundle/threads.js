import { startWorkletRuntime } from '.';
import { copyOnto, createHandle, createModuleProxy } from './nativeSide';

const UI_RUNTIME_KIND = 2;
const FRAME_MS = 16;

/**
 * The native half of react-native-worklets for `main`, React Native's own runtime, with the
 * interface's runtime beside it. `onStyle` gets each style that Reanimated sets from there.
 */
export function createWorkletsModule({ platform, main, clock, onStyle }) {
  let ui;

  function joinUp(owner) {
    const native = owner.__workletsModuleProxy;
    const handleOf = (copier) => createHandle(owner, copier);
    Object.assign(native, {
      synchronizableGetDirty: native.synchronizableGetBlocking,
      createSerializableNonWorkletFunction: ({ name }) =>
        handleOf((target) => target.__remoteFunctionUnpacker(name)),
      createSerializableSet: (items) =>
        handleOf((target) => new target.Set(items.map((item) => copyOnto(target, item)))),
      createSerializableRegExp: (...parts) => handleOf((target) => new target.RegExp(...parts)),
      createSerializableInitializer(fields) {
        const { createSerializableWorklet: unpacked } = native;
        let value;
        return handleOf((target) => (value ??= copyOnto(target, unpacked(fields))));
      },
      createShareable(hostId, initial, isEager, decorateHost) {
        let host;
        return handleOf(
          () =>
            (host ??= ui.__shareableHostUnpacker(copyOnto(ui, initial), copyOnto(ui, decorateHost)))
        );
      },
      runOnUISync: (worklet) => copyOnto(owner, copyOnto(ui, worklet)()),
      scheduleOnUI: (worklets) =>
        clock.after(0, () => {
          copyOnto(ui, worklets).forEach((worklet) => worklet());
          ui.__callMicrotasks();
        }),
      createWorkletRuntime(name, initializer) {
        const { global } = startWorkletRuntime(platform);
        copyOnto(global, initializer)();
        return global;
      },
      getUIRuntimeHolder() {},
      getUISchedulerHolder() {},
    });
  }

  return {
    installTurboModule(isBundleMode) {
      if (!isBundleMode) throw new Error('The other runtimes would not be given the bundle');
      main.__workletsModuleProxy = createModuleProxy(main);
      joinUp(main);
    },
    start() {
      ui = Object.assign(startWorkletRuntime(platform).global, {
        __RUNTIME_KIND: UI_RUNTIME_KIND,
        __nativeRequestAnimationFrame: (draw) => clock.after(FRAME_MS, () => draw(clock.now())),
        _getAnimationTimestamp: clock.now,
        _maybeFlushUIUpdatesQueue() {},
        _updateProps: (views) => views.forEach(({ updates }) => onStyle(updates)),
      });
      joinUp(ui);
    },
  };
}
