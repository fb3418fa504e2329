import { refusal } from '../../utils/refusal';

// The messages differ, because a notice replaces an earlier one with the same message.
const READ_FAULTS = {
  damaged: ['Could not read', 'The stored data is damaged.'],
  newer: ['Update Quartal to open', 'A newer version of Quartal saved the data.'],
  unavailable: ['Could not load', 'Storage did not give the data; try starting Quartal again.'],
};

export function readRefusal(label, fault, outcome) {
  const [opening, cause] = READ_FAULTS[fault];
  return refusal(`${opening} ${label}`, `${cause} ${outcome}`);
}

const isFull = (error) => /quota|full|space/i.test(`${error.name} ${error.message}`);

export function writeRefusal(message, error) {
  const advice = 'Storage is full. Back up your library, then delete some waves or presets.';
  return refusal(message, isFull(error) ? advice : `Storage failed: ${error.message}`);
}
