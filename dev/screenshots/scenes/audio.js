export default {
  'audio-engine': async (app) => {
    await app.openTab('audio');
    await app.fingers.down(1, await app.padPoint(2.5, 1.5));
    await app.find('late-blocks').evaluate((element) => element.scrollIntoView());
    await app.ear.hear({ afterSeconds: 1 });
  },
  'audio-interrupted': async (app) => {
    await app.openTab('audio');
    await app.page.evaluate(() => window.ear.context.suspend());
    await app.find('restart-audio').waitFor();
  },
};
