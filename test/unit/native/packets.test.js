import * as fc from 'fast-check';

import { toPackets } from '../../../modules/quartal-io/midi/packets';

const data = fc.nat(127);
const anyMessage = fc.oneof(
  fc.tuple(fc.constantFrom(0x80, 0x9f, 0xb1, 0xe2), data, data),
  fc.tuple(fc.constant(0xd3), data)
);

test('a long burst arrives complete, in packets of whole messages and at most 256 bytes', () => {
  const burst = fc.array(anyMessage, { maxLength: 400, size: 'max' });
  const property = fc.property(burst, (messages) => {
    const packets = toPackets(messages.flat());
    expect(packets.flatMap((packet) => [...packet])).toEqual(messages.flat());
    for (const packet of packets) {
      expect(packet[0]).toBeGreaterThanOrEqual(0x80);
      expect(packet.length).toBeLessThanOrEqual(256);
    }
  });
  fc.assert(property, { seed: 256 });
});
