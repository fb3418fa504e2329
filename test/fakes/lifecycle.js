import { createSignal } from '../../src/utils/signal';

export function createFakeLifecycle() {
  const background = createSignal();
  const foreground = createSignal();
  return {
    onBackground: background.subscribe,
    onForeground: foreground.subscribe,
    toBackground: () => background.emit(),
    toForeground: () => foreground.emit(),
  };
}
