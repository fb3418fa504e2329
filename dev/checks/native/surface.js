import assert from 'node:assert/strict';

import { NATIVE_SURFACE } from '../../../test/fakes/quartalIo';
import { moduleFiles, readText } from './tools';

const JS_TYPES = { String: 'string', Double: 'number', Data: 'bytes', ByteArray: 'bytes' };

const allSource = (extension) =>
  moduleFiles(extension)
    .map((file) => readText(file))
    .join('\n');

const captures = (text, pattern) => new Set([...text.matchAll(pattern)].map((match) => match[1]));

/** Expo's module definitions read alike in Swift and Kotlin: `Function("name") { a: Type …`. */
function declared(source, keyword) {
  const matches = source.matchAll(new RegExp(`\\b${keyword}\\("(\\w+)"\\) \\{(.*)`, 'g'));
  const typesIn = (line) => [...line.matchAll(/\b[a-z]\w*: (\w+)/g)].map(([, t]) => JS_TYPES[t]);
  return Object.fromEntries([...matches].map(([, name, line]) => [name, typesIn(line)]));
}

function checkPlatform(source, { functions, asyncFunctions, events }, moduleNames) {
  assert.deepEqual(captures(source, /^\s*Name\("(\w+)"\)/gm), moduleNames);
  assert.deepEqual(declared(source, 'Function'), functions);
  assert.deepEqual(declared(source, 'AsyncFunction'), asyncFunctions);
  assert.deepEqual(captures(source.match(/\bEvents\([^)]*\)/)[0], /"(\w+)"/g), new Set(events));
  assert.deepEqual(captures(source, /sendEvent\("(\w+)"/g), new Set(events));
}

export function checkSurface() {
  const [script, swift, kotlin] = ['.js', '.swift', '.kt'].map(allSource);
  const moduleNames = captures(script, /requireOptionalNativeModule\('(\w+)'\)/g);
  checkPlatform(swift, NATIVE_SURFACE.ios, moduleNames);
  checkPlatform(kotlin, NATIVE_SURFACE.android, moduleNames);

  const surfaces = Object.values(NATIVE_SURFACE);
  const names = surfaces.flatMap((one) => Object.keys({ ...one.functions, ...one.asyncFunctions }));
  assert.deepEqual(captures(script, /nativeIo\??\.(\w+)\(/g), new Set([...names, 'addListener']));
  assert.deepEqual(
    captures(script, /nativeIo\??\.addListener\('(\w+)'/g),
    new Set(surfaces.flatMap(({ events }) => events))
  );
  assert.equal(
    swift.match(/sourceHandle = "(.+)"/)[1],
    script.match(/VIRTUAL_SOURCE = .*handle: '(.+)'/)[1]
  );
}
