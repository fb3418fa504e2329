import { File, Paths } from 'expo-file-system';

/** The config plugin embeds assets/factory-presets.json at the root of the app's bundle. */
export const readFactoryPresets = async () =>
  JSON.parse(await new File(Paths.bundle, 'factory-presets.json').text());
