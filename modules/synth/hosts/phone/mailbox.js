import { createSynchronizable } from 'react-native-worklets';

import { CHANNELS } from '../../kernel';

/**
 * The cells that the touch thread and the audio thread share. Reading a cell copies all of it, so
 * the audio thread polls one number for each block and fetches only the payloads that changed.
 */
export const createMailbox = () => ({
  version: createSynchronizable(0),
  slots: CHANNELS.map((channel) => ({
    channel,
    version: createSynchronizable(0),
    payload: createSynchronizable(null),
  })),
  health: createSynchronizable(null),
});

/** The touch thread's end. A version is written after what it announces. */
export function createSender(mailbox) {
  const slots = new Map(mailbox.slots.map((slot) => [slot.channel, slot]));
  let version = 0;
  return function send(channel, payload) {
    const slot = slots.get(channel);
    version += 1;
    slot.payload.setBlocking(payload);
    slot.version.setBlocking(version);
    mailbox.version.setBlocking(version);
  };
}

/** The audio thread's end. A payload sent during a look is fetched again by the next one. */
export function createCollector({ version, slots }) {
  let seenVersion = 0;
  return function collect(receive) {
    const presentVersion = version.getBlocking();
    if (presentVersion === seenVersion) return;
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index];
      if (slot.version.getBlocking() > seenVersion)
        receive(slot.channel, slot.payload.getBlocking());
    }
    seenVersion = presentVersion;
  };
}
