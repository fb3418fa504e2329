import { MAX_WAVE_CHANNELS, WAVE_FRAMES } from '../../../constants/limits';
import { tagAt, viewOf } from '../bytes';
import { unsupported } from '../refusals';

// We find the two chunks that matter ourselves. wavefile believes the counts in cue, smpl and LIST
// chunks, so that a damaged one makes it loop for minutes, and it reads extensible floats as integers.

const CONTAINERS = ['RIFF', 'RIFX', 'RF64'];
const FIRST_CHUNK = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNKS = 256;
const EXTENSIBLE = 0xfffe;
const PLAIN_FORMAT_BYTES = 16;
const EXTENSIBLE_FORMAT_BYTES = 26;

/** wavefile's name for each format code and sample size in bytes. */
const ENCODINGS = {
  1: { 1: '8', 2: '16', 3: '24', 4: '32' },
  3: { 4: '32f', 8: '64' },
  6: { 1: '8a' },
  7: { 1: '8m' },
};

export const isWav = (bytes) => CONTAINERS.includes(tagAt(bytes, 0)) && tagAt(bytes, 8) === 'WAVE';

/** The format and data chunks, or null if more of the file is needed to reach them. */
function findChunks(head, fileBytes, littleEndian) {
  const view = viewOf(head);
  const chunks = new Map();
  let offset = FIRST_CHUNK;
  for (let count = 0; !(chunks.has('fmt ') && chunks.has('data')); count++) {
    const start = offset + CHUNK_HEADER_BYTES;
    if (start > fileBytes || count === MAX_CHUNKS) {
      throw unsupported('It is a damaged WAV file: its format or its sound is missing');
    }
    if (head.length < Math.min(start + EXTENSIBLE_FORMAT_BYTES, fileBytes)) return null;
    const id = tagAt(head, offset);
    // RF64 keeps the size of its sound in a chunk of its own.
    const sizes = id === 'data' && chunks.get('ds64');
    const size = view.getUint32(sizes?.size >= 16 ? sizes.start + 8 : offset + 4, littleEndian);
    chunks.set(id, { start, size });
    offset = start + size;
    // A chunk of odd size ends in a pad byte, which some writers leave out.
    if (size % 2 && !['fmt ', 'data'].includes(tagAt(head, offset))) offset++;
  }
  return { format: chunks.get('fmt '), data: chunks.get('data') };
}

function readFormat(chunk, littleEndian) {
  const word = (offset) => viewOf(chunk).getUint16(offset, littleEndian);
  if (chunk.length < PLAIN_FORMAT_BYTES || !word(2)) {
    throw unsupported('It is a damaged WAV file: its format cannot be read');
  }
  const extended = word(0) === EXTENSIBLE && chunk.length >= EXTENSIBLE_FORMAT_BYTES;
  const [code, channels, frameBytes] = [word(extended ? 24 : 0), word(2), word(12)];
  const encoding = ENCODINGS[code]?.[frameBytes / channels];
  if (!encoding) throw unsupported('Its sound is not 8 to 32-bit PCM, or 32 or 64-bit float');
  if (channels > MAX_WAVE_CHANNELS) {
    throw unsupported(`It has ${channels} channels; the limit is ${MAX_WAVE_CHANNELS}`);
  }
  return { encoding, channels, frameBytes };
}

/**
 * Where a WAV file keeps its one cycle and how, from the first bytes of the file. Gives null if it
 * takes more of them to tell, and throws a refusal if the file holds anything but one cycle.
 */
export function readLayout(head, fileBytes) {
  const littleEndian = tagAt(head, 0) !== 'RIFX';
  const chunks = findChunks(head, fileBytes, littleEndian);
  if (!chunks) return null;
  const { format, data } = chunks;
  const formatChunk = head.subarray(format.start, format.start + format.size);
  const { encoding, channels, frameBytes } = readFormat(formatChunk, littleEndian);

  const frames = Math.floor(data.size / frameBytes);
  const framesPresent = Math.floor((fileBytes - data.start) / frameBytes);
  if (framesPresent < frames) {
    throw unsupported(
      `It is cut short: its header promises ${frames} samples, and it holds ${framesPresent}`
    );
  }
  if (frames !== WAVE_FRAMES) {
    const held = frames === 1 ? '1 sample' : `${frames} samples`;
    throw unsupported(`It holds ${held}; a waveform needs ${WAVE_FRAMES}`);
  }
  const end = data.start + frames * frameBytes;
  return { encoding, channels, littleEndian, start: data.start, end };
}
