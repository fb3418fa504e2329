import { withLazyParams } from './lazyParams';

/** The bundled presets. They are read at each launch and never stored, so nothing can harm them. */
export async function loadFactory({ readFactoryPresets, notices }) {
  try {
    return (await readFactoryPresets()).map(({ id, name, category, hint, params }) =>
      withLazyParams({ id, name, category, hint, isFactory: true }, params)
    );
  } catch (error) {
    notices.report(error, 'Could not read the factory presets');
    return [];
  }
}
