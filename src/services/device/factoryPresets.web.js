import factoryPresets from '../../../assets/factory-presets.json';

export const readFactoryPresets = async () => factoryPresets;
