import assert from 'node:assert/strict';
import fs from 'node:fs';

import { dependencies } from '../../../package.json';
import { runExpo } from '../../../tooling/expo';
import { moduleFiles, packageFile, readText, runScript } from './tools';

const autolink = (command, platform) =>
  JSON.parse(runScript('expo/bin/autolinking', command, '--json', '--platform', platform));

/** The names of the packages whose native code goes into the app. */
export function linkedPackages(platform) {
  const expoModules = autolink('resolve', platform === 'ios' ? 'apple' : platform).modules;
  const libraries = autolink('react-native-config', platform).dependencies;
  return [...expoModules.map(({ packageName }) => packageName), ...Object.keys(libraries)];
}

function checkOurClasses() {
  const ours = (platform) =>
    autolink('resolve', platform).modules.find(({ packageName }) => packageName === 'quartal-io');
  const sourceOf = (className, extension) => readText(...moduleFiles(className + extension));

  const swiftClass = ours('apple').modules[0].class;
  assert.match(sourceOf(swiftClass, '.swift'), new RegExp(`public .*class ${swiftClass}: Module`));

  const [, javaPackage, kotlinClass] =
    ours('android').projects[0].modules[0].classifier.match(/(.+)\.(\w+)/);
  assert.match(
    sourceOf(kotlinClass, '.kt'),
    new RegExp(`^package ${javaPackage}\\s.*class ${kotlinClass} : Module`, 's')
  );
}

export function checkAutolinking() {
  const nativeLibraries = Object.keys(dependencies).filter((name) =>
    fs.existsSync(packageFile(name, 'android'))
  );
  const hasIosCode = (name) =>
    ['ios', 'apple'].some((dir) => fs.existsSync(packageFile(name, dir)));
  const wanted = { android: nativeLibraries, ios: nativeLibraries.filter(hasIosCode) };

  for (const [platform, names] of Object.entries(wanted)) {
    const linked = linkedPackages(platform);
    const missing = ['quartal-io', ...names].filter((name) => !linked.includes(name));
    assert.deepEqual(missing, [], `Not linked on ${platform}: ${missing}`);
  }
  checkOurClasses();
}

/** Expo's own check, then the scripts that the libraries' podspecs and Gradle files run. */
export async function checkVersions() {
  await runExpo('install', '--check');
  const reactNative = dependencies['react-native'];
  runScript('react-native-worklets/scripts/validate-react-native-version.js', reactNative);
  runScript('react-native-reanimated/scripts/validate-react-native-version.js', reactNative);
  runScript('react-native-reanimated/scripts/validate-worklets-build.js');
  // When this one fails, the build goes on without worklet nodes and the app is silent.
  runScript('react-native-audio-api/scripts/validate-worklets-version.js');

  // AudioApiEngine.swift reaches these by name, so no compiler would notice a change.
  const header = readText(
    packageFile('react-native-audio-api/ios/audioapi/ios/system/AudioEngine.h')
  );
  assert.match(header, /@interface AudioEngine : NSObject/);
  assert.match(header, /\+ \(instancetype\)sharedInstance;/);
  assert.match(header, /@property .* AVAudioEngine \*audioEngine;/);
}
