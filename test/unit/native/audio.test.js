import { createAudioRouting as createWebRouting } from '../../../modules/quartal-io/audioRouting.web';
import { loadOnPhone } from '../../support/phoneIo';

describe('routing on phones', () => {
  test('iOS reports being published, a host connecting and leaving, each once', async () => {
    const { createAudioRouting, phone } = loadOnPhone('ios', 'audioRouting');
    const routing = createAudioRouting();
    const kinds = [routing.getStatus().kind];
    routing.onChange(({ kind }) => kinds.push(kind));
    await routing.refresh();
    phone.setRouting('connected');
    await routing.refresh();
    phone.setRouting('published');
    expect(kinds).toEqual(['unavailable', 'published', 'connected', 'published']);
  });

  test('Android reports that its playback can be captured', async () => {
    const routing = loadOnPhone('android', 'audioRouting').createAudioRouting();
    await routing.refresh();
    expect(routing.getStatus()).toEqual({ kind: 'capturable' });
  });
});

test.each([
  ['ios', { bufferFrames: 128, canChooseBuffer: true }],
  ['android', { bufferFrames: 192, canChooseBuffer: false }],
])('asking %s for 128 frames gives %j', (platform, output) => {
  const { setPreferredBuffer, getOutputInfo } = loadOnPhone(platform, 'deviceAudio');
  setPreferredBuffer(128);
  expect(getOutputInfo()).toEqual({ sampleRate: 48000, ...output });
});

describe('routing on the web', () => {
  const output = (deviceId, label) => ({ kind: 'audiooutput', deviceId, label });

  function inBrowser(devices, contextMethods = { setSinkId() {} }) {
    const mediaDevices = new EventTarget();
    mediaDevices.enumerateDevices = async () => devices;
    const globals = { navigator: { mediaDevices }, AudioContext: { prototype: contextMethods } };
    for (const [name, value] of Object.entries(globals)) {
      Object.defineProperty(globalThis, name, { value, configurable: true });
    }
    let sinkId = '';
    const host = { outputDeviceId: () => sinkId, setOutputDevice: async (id) => (sinkId = id) };
    return { routing: createWebRouting({ host }), host, mediaDevices };
  }

  test('a browser that cannot choose an output says that routing is unavailable', async () => {
    const { routing } = inBrowser([output('usb', 'Interface')], {});
    await routing.refresh();
    expect(routing.getStatus()).toEqual({ kind: 'unavailable' });
  });

  test("outputs are listed once, after the system's, and microphones never", async () => {
    const { routing } = inBrowser([
      { kind: 'audioinput', deviceId: 'mic', label: 'Microphone' },
      output('default', 'Default - Interface'),
      output('usb', 'Interface'),
    ]);
    await routing.refresh();
    const names = routing.getStatus().devices.map(({ name }) => name);
    expect(names).toEqual(['System default', 'Interface']);
  });

  test("unplugging the chosen output moves the sound to the system's", async () => {
    const devices = [output('usb', 'Interface')];
    const { routing, host, mediaDevices } = inBrowser(devices);
    await routing.chooseDevice('usb');
    expect(routing.getStatus()).toMatchObject({ kind: 'device', name: 'Interface' });

    const changed = new Promise(routing.onChange);
    devices.pop();
    mediaDevices.dispatchEvent(new Event('devicechange'));
    expect(await changed).toMatchObject({ name: 'System default' });
    expect(host.outputDeviceId()).toBe('');
  });
});
