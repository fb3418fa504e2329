import { createEngine } from '../engine';

/**
 * The engine outlives the audio threads that play it. This keeps the latest payload of each
 * channel, so that a new thread starts from the present sound.
 */
export function createEngineLink() {
  const latest = new Map();
  let deliver = null;

  const engine = createEngine({
    send(channel, payload) {
      latest.set(channel, payload);
      deliver?.(channel, payload);
    },
    defer: (task) => setTimeout(task, 0),
  });

  return {
    engine,
    connect(transport) {
      deliver = transport;
      latest.forEach((payload, channel) => transport(channel, payload));
    },
    disconnect() {
      deliver = null;
    },
  };
}
