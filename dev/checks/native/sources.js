import assert from 'node:assert/strict';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { moduleFiles, readText, run } from './tools';

registerDynamicLanguage({ swift });

const withDescendants = (node) => [node, ...node.children().flatMap(withDescendants)];

// The parser recovers from a missing token by making up an empty one.
const isFault = (node) => node.kind() === 'ERROR' || node.text() === '';

export function checkSwift() {
  const faults = moduleFiles('.swift').flatMap((file) =>
    withDescendants(parse('swift', readText(file)).root())
      .filter(isFault)
      .map((node) => `${path.basename(file)}:${node.range().start.line + 1}`)
  );
  assert.deepEqual(faults, []);
}

export function checkKotlin() {
  try {
    run('ktlint', ...moduleFiles('.kt'));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error('ktlint is not on the PATH. docs/phones.md says how to install it.');
  }
}
