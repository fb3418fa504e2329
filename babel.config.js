module.exports = (api) => {
  const isPhoneBundle = api.caller(
    (caller) => caller?.bundler === 'metro' && caller.platform !== 'web'
  );
  const worklets = {
    // Worklets become modules of the bytecode bundle, rather than source for the phone to evaluate.
    bundleMode: isPhoneBundle && !api.env('test'),
    strictGlobal: true,
    importForwarding: { relativePaths: ['modules/synth', 'workers'] },
  };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', worklets]],
  };
};
