import { useMemo, useSyncExternalStore } from 'react';

import { pick } from '../utils/objects';
import { serviceContext } from './serviceContext';

// A context carries a service, which never changes, so a change of state re-renders only the
// components that read it through `useStoreValue`.
export const [NoticesProvider, useNotices] = serviceContext('Notices');
export const [HintsProvider, useHints] = serviceContext('Hints');
export const [PatchProvider, usePatch] = serviceContext('Patch');
export const [InstrumentProvider, useInstrument] = serviceContext('Instrument');
export const [AudioProvider, useAudio] = serviceContext('Audio');
export const [MidiProvider, useMidi] = serviceContext('Midi');
export const [RecordingsProvider, useRecordings] = serviceContext('Recordings');
export const [ExchangeProvider, useExchange] = serviceContext('Exchange');
/** Gives `{ presets, waves, performanceList, preferences }`. */
export const [LibraryProvider, useLibrary] = serviceContext('Library');
/** Gives `{ keys, fullScreen, systemGestures }`. */
export const [DeviceProvider, useDevice] = serviceContext('Device');

const whole = (state) => state;

/** Follows a part of a service's state. `select` must not build a new object. */
export function useStoreValue(service, select = whole) {
  return useSyncExternalStore(service.subscribe, () => select(service.getState()));
}

export function useParam(key) {
  return useStoreValue(usePatch(), (state) => state.params[key]);
}

function paramsSelector(keys) {
  let chosen = {};
  return ({ params }) => {
    if (keys.some((key) => params[key] !== chosen[key])) chosen = pick(params, keys);
    return chosen;
  };
}

/** Some of the params, in an object that stays the same until one of them changes. */
export function useParams(keys) {
  const select = useMemo(() => paramsSelector(keys), [keys]);
  return useStoreValue(usePatch(), select);
}
