import { baseName, stemOf } from '../../../utils/fileName';
import { fitName, readName } from '../../../utils/names';
import { attempt, unsupported } from '../refusals';

/** Stores a wave, unless the library has it, and makes it the one that plays. */
export async function addAndPlayWave({ waves, patch }, fields) {
  const wave = await waves.add(fields);
  patch.edit({ wave: 'custom', customWaveId: wave.id });
  return wave;
}

/** One of a file's waves. `choose(index)` gives the offer of another. */
export async function offerWave({ choices }, context, index = 0) {
  const { library } = context;
  const { path, read } = choices[index];
  const { value: samples, cause } = await attempt(read);
  const twin = samples && library.waves.find(samples);

  return {
    shown: {
      kind: 'wave',
      name: twin?.name ?? fitName(stemOf(path), 'Imported wave'),
      paths: choices.map((choice) => choice.path),
      index,
      samples,
      problem: cause && unsupported(cause),
      notes: twin ? ['You already have this wave. Saving selects it, and makes no copy.'] : [],
    },
    choose: (other) => offerWave({ choices }, context, other),
    async save(typed) {
      if (cause) throw unsupported(cause);
      const name = readName(typed);
      const wave = await addAndPlayWave(library, { name, samples, sourceFileName: baseName(path) });
      if (twin && name !== wave.name) await library.waves.rename(wave.id, name);
    },
  };
}
