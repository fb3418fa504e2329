import '../support/expoGlobals';

import { toByteArray } from 'base64-js';

import { importAndBackUp } from './importAndBackUp';

importAndBackUp(globalThis.input.map(toByteArray)).then(
  (result) => console.log(JSON.stringify(result)),
  (error) => console.log(JSON.stringify(error.stack))
);
