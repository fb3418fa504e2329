import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { PARAMETERS } from '../../constants/parameters';
import { safeFileName, stemOf } from '../../utils/fileName';
import { parseJsonFile } from '../../utils/jsonFile';
import { fitName } from '../../utils/names';
import { waveToText } from '../../utils/waveText';
import { BAD_PRESET, UNSUPPORTED, unsupported } from './refusals';
import {
  hasFormat,
  looseValues,
  nameOr,
  objectOf,
  readSamples,
  readVersioned,
  readWrittenParams,
  text,
} from './schemas';

const FORMAT = 'quartal-preset';
const VERSION = 1;

export const PRESET_EXTENSION = 'quartal';

/** Given a type that they know, some browsers and apps add its extension to ours. */
export const OWN_MIME_TYPE = 'application/octet-stream';

const KNOWN_KEYS = new Set(Object.keys(PARAMETERS));

const schema = objectOf({
  name: nameOr(''),
  params: looseValues,
  waveform: v.nullish(objectOf({ name: nameOr(''), samples: text })),
});

/** A preset as a file to share. `wave` is its `{ name, samples }`, if it has one. */
export function writePresetFile({ name, params }, wave) {
  const waveform = wave ? { name: wave.name, samples: waveToText(wave.samples) } : undefined;
  const content = { format: FORMAT, version: VERSION, name, params, waveform };
  return {
    name: safeFileName(name, PRESET_EXTENSION),
    mimeType: OWN_MIME_TYPE,
    bytes: strToU8(`${JSON.stringify(content, null, 2)}\n`),
  };
}

/** The preset in a file. `faults` names the values that took their default. */
export function readPresetFile(fileName, bytes) {
  const value = parseJsonFile(bytes, UNSUPPORTED);
  if (!hasFormat(value, FORMAT)) {
    throw unsupported(`It is JSON, but its "format" is not "${FORMAT}"`);
  }
  const file = readVersioned(value, { latestVersion: VERSION, schema, message: BAD_PRESET });
  const name = file.name || fitName(stemOf(fileName), 'Imported preset');
  const wave = file.waveform
    ? {
        name: file.waveform.name || name,
        samples: readSamples(file.waveform.samples, 'waveform.samples', BAD_PRESET),
      }
    : null;
  const unknownKeys = Object.keys(file.params).filter((key) => !KNOWN_KEYS.has(key));
  return { name, ...readWrittenParams(file.params), wave, unknownKeys };
}
