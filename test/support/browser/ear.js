const MOST_FRAMES = 32768;

/** Runs in the page before the app, and taps whatever is connected to the speakers. */
function tapSpeakers(fftSize) {
  const connect = AudioNode.prototype.connect;

  function createTap(context) {
    const input = new GainNode(context, { channelCountMode: 'explicit' });
    const splitter = new ChannelSplitterNode(context, { numberOfOutputs: 2 });
    const inverter = new GainNode(context, { gain: -1 });
    const [left, right, difference] = [0, 1, 2].map(() => new AnalyserNode(context, { fftSize }));
    connect.call(input, splitter);
    connect.call(splitter, left, 0);
    connect.call(splitter, right, 1);
    connect.call(splitter, difference, 0);
    connect.call(splitter, inverter, 1);
    connect.call(inverter, difference);
    return { context, input, analysers: { left, right, difference } };
  }

  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      if (window.ear?.context !== this.context) window.ear = createTap(this.context);
      connect.call(this, window.ear.input);
    }
    return connect.call(this, target, ...rest);
  };
}

async function capture({ frames, afterSeconds }) {
  const { context, analysers } = window.ear;
  const until = context.currentTime + afterSeconds + frames / context.sampleRate;
  while (context.currentTime < until) {
    if (context.state !== 'running') throw new Error(`The page's audio is ${context.state}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  const channels = Object.entries(analysers).map(([name, analyser]) => {
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return [name, samples.slice(-frames)];
  });
  return { ...Object.fromEntries(channels), sampleRate: context.sampleRate };
}

/** Hears the sound that leaves the page, so the app needs no test hook. */
export async function createEar(page) {
  await page.addInitScript(tapSpeakers, MOST_FRAMES);
  const ready = () => page.waitForFunction(() => window.ear?.context.state === 'running');
  return {
    ready,
    /**
     * Lets `afterSeconds` pass on the audio clock, then gives the next `frames` (32,768 at most) as
     * `{ left, right, difference, sampleRate }`. `difference` is left minus right.
     */
    async hear({ frames = 8192, afterSeconds = 0.15 } = {}) {
      await ready();
      return page.evaluate(capture, { frames, afterSeconds });
    },
  };
}
