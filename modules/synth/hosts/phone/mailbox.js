import { createSynchronizable } from 'react-native-worklets';

import { CHANNELS } from '../../kernel';

// Voices change in almost every block, and the many other channels seldom.
const GROUPS = [['voices'], CHANNELS.filter((channel) => channel !== 'voices')];

/**
 * The cells that the touch thread and the audio thread share. Reading a cell copies all of it, so
 * the audio thread polls a version for each group and fetches only the payloads that changed.
 */
export const createMailbox = () => ({
  groups: GROUPS.map((channels) => ({
    version: createSynchronizable(0),
    slots: channels.map((channel) => ({
      channel,
      version: createSynchronizable(0),
      payload: createSynchronizable(null),
    })),
  })),
  health: createSynchronizable(null),
});

/** The touch thread's end. A version is written after what it announces. */
export function createSender({ groups }) {
  const places = new Map(
    groups.flatMap((group) => group.slots.map((slot) => [slot.channel, { group, slot }]))
  );
  let version = 0;
  return function send(channel, payload) {
    const { group, slot } = places.get(channel);
    version += 1;
    slot.payload.setBlocking(payload);
    slot.version.setBlocking(version);
    group.version.setBlocking(version);
  };
}

/** The audio thread's end. A payload sent during a look is fetched again by the next one. */
export function createCollector({ groups }) {
  const seenVersions = groups.map(() => 0);

  function fetchNewer(slots, seenVersion, receive) {
    for (let index = 0; index < slots.length; index++) {
      const { channel, version, payload } = slots[index];
      if (version.getBlocking() > seenVersion) receive(channel, payload.getBlocking());
    }
  }

  return function collect(receive) {
    for (let index = 0; index < groups.length; index++) {
      const version = groups[index].version.getBlocking();
      if (version > seenVersions[index])
        fetchNewer(groups[index].slots, seenVersions[index], receive);
      seenVersions[index] = version;
    }
  };
}
