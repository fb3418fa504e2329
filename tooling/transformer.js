const { readFileSync } = require('node:fs');

const expo = require('@expo/metro-config/babel-transformer');

const { markdownModule } = require('./markdown');

/** Expo's transformer, which also takes Markdown, so that the app can import its manual. */
module.exports = {
  transform: (file) =>
    expo.transform(
      file.filename.endsWith('.md') ? { ...file, src: markdownModule(file.src) } : file
    ),
  getCacheKey: (options) => expo.getCacheKey(options) + readFileSync(require.resolve('./markdown')),
};
