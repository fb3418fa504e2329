import { FileSystem } from './fileSystem';
import { ExpoDocumentPicker, ExpoSharing } from './sheets';

const STAND_INS = { FileSystem, ExpoDocumentPicker, ExpoSharing };

/** The exports of expo-modules-core, for `jest.mock`, with our stand-ins among its modules. */
export function mockExpoModules() {
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name) => STAND_INS[name] ?? core.requireNativeModule(name),
  };
}
