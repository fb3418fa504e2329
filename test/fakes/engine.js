const METHODS = [
  'noteOn',
  'setPitch',
  'setHeight',
  'noteOff',
  'cut',
  'setParams',
  'setWaveform',
  'setMonoOut',
  'silence',
];

/** An engine that renders nothing. `calls` holds `[name, ...arguments]` for each call. */
export function createFakeEngine() {
  const calls = [];
  const record =
    (name) =>
    (...args) => {
      calls.push([name, ...args]);
    };
  return {
    ...Object.fromEntries(METHODS.map((name) => [name, record(name)])),
    calls,
    /** The arguments of each call of one method. */
    callsOf: (name) => calls.filter((call) => call[0] === name).map((call) => call.slice(1)),
  };
}
