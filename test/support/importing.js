import { readImport } from '../../src/services/files/readImport';
import { incomingFile } from '../fakes/files';

const noPause = () => {};

export const readIncoming = (incoming) => readImport(incoming, noPause);

export const readFile = (content, name = 'file') => readIncoming(incomingFile(name, content));

export const firstWaveIn = async (content, name) =>
  (await readFile(content, name)).choices[0].read();

/** The cause that is given for a file that is refused with `message`. */
export async function causeOf(
  content,
  { name, message = 'This file is not a supported waveform preset' } = {}
) {
  const outcome = await readFile(content, name).catch((error) => error);
  expect(outcome).toMatchObject({ name: 'Refusal', message });
  return outcome.detail;
}
