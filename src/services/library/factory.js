import { readParams } from '../../utils/params';

/** The bundled presets. They are read at each launch and never stored, so nothing can harm them. */
export async function loadFactory({ readFactoryPresets, notices }) {
  try {
    return (await readFactoryPresets()).map((preset) => ({
      ...preset,
      isFactory: true,
      params: readParams(preset.params).params,
    }));
  } catch (error) {
    notices.report(error, 'Could not read the factory presets');
    return [];
  }
}
