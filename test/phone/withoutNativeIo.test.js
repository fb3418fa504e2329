import { createAudioRouting } from '../../modules/quartal-io/audioRouting';
import { hasNativeIo } from '../../modules/quartal-io/deviceAudio';
import { createMidiPort } from '../../modules/quartal-io/midiPort';
import { systemGestures } from '../../modules/quartal-io/systemGestures';

test('in an app built without our module, MIDI and routing say so and nothing throws', async () => {
  const port = createMidiPort();
  const routing = createAudioRouting();
  await port.open({ network: true });
  await routing.refresh();
  port.setEnabled(['synth']);
  port.setVirtualSource(true);
  port.send([0x90, 60, 100]);
  systemGestures.guard();
  systemGestures.excludeFromBack({ x: 0, y: 0, width: 44, height: 300 });

  expect(hasNativeIo).toBe(false);
  expect(port.hasVirtualSource).toBe(false);
  expect(port.getAccess().status).toBe('unsupported');
  expect(routing.getStatus().kind).toBe('unavailable');
});
