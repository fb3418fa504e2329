import { createSignal } from '../../src/utils/signal';
import { decodeMidi } from '../support/midiReceiver';

const VIRTUAL_SOURCE_ID = 'own-source';

/**
 * A MidiPort whose destinations a test plugs and unplugs. `sent` keeps each message that arrived,
 * decoded, with its `destinationId`. A long run passes `deliver(bytes, id)` to keep nothing.
 */
export function createFakeMidiPort({
  destinations = [{ id: 'synth', name: 'Synth', kind: 'hardware' }],
  hasVirtualSource = false,
  deliver,
} = {}) {
  const changes = createSignal();
  const sent = [];
  let plugged = destinations;
  let access = { status: 'closed', networkRefused: false };
  let enabledIds = [];
  let isSourceOn = false;

  const keep = (bytes, destinationId) =>
    sent.push(...decodeMidi(bytes).map((message) => ({ ...message, destinationId })));

  const listDestinations = () =>
    plugged.filter(
      ({ kind }) => access.status === 'open' && !(kind === 'network' && access.networkRefused)
    );

  function setPlugged(next) {
    plugged = next;
    changes.emit();
  }

  const port = {
    listDestinations,
    onChange: changes.subscribe,
    getAccess: () => access,
    hasVirtualSource,
    virtualSourceId: VIRTUAL_SOURCE_ID,
    async open() {
      access = await port.answer;
      changes.emit();
    },
    setEnabled(ids) {
      enabledIds = ids;
    },
    setVirtualSource(isOn) {
      if (!hasVirtualSource) throw new Error('This port has no virtual source');
      isSourceOn = isOn;
    },
    send(bytes, destinationId) {
      const ids = listDestinations().flatMap(({ id }) => (enabledIds.includes(id) ? id : []));
      if (isSourceOn && access.status === 'open') ids.push(VIRTUAL_SOURCE_ID);
      for (const id of ids) if (id === (destinationId ?? id)) (deliver ?? keep)(bytes, id);
    },

    sent,
    /** What the system says when asked for access. */
    answer: { status: 'open', networkRefused: false },
    plug: (destination) =>
      setPlugged([...plugged.filter(({ id }) => id !== destination.id), destination]),
    unplug: (goneId) => setPlugged(plugged.filter(({ id }) => id !== goneId)),
  };
  return port;
}
