import { TAKE_VERSION } from '../../constants/takes';
import { inBatches } from '../../utils/lists';
import { readParams } from '../../utils/params';
import { refusal } from '../../utils/refusal';

/**
 * A recording is stored as lines of JSON: the take's settings, then lists of events. So it can be
 * written while it is played, and played without parsing ten minutes of it first.
 */

export const EVENTS_PER_LINE = 128;

const DAMAGED = 'This recording is damaged';

export const toLine = (value) => `${JSON.stringify(value)}\n`;

export const headLine = ({ sampleRate, params, waveform }) =>
  toLine({ version: TAKE_VERSION, sampleRate, params, waveform });

/** Awaits `pace` after each line. */
export async function logOfTake(take, pace) {
  const lines = [headLine(take)];
  for (const events of inBatches(take.events, EVENTS_PER_LINE)) {
    lines.push(toLine(events));
    await pace?.();
  }
  return lines.join('');
}

// What follows the last line break is a write that was cut short.
function* wholeLines(log) {
  for (let from = 0, to; (to = log.indexOf('\n', from)) >= 0; from = to + 1) {
    yield log.slice(from, to);
  }
}

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    throw refusal(DAMAGED);
  }
}

function parseHead(line) {
  const head = parseLine(line);
  if (head?.version === TAKE_VERSION) return head;
  throw refusal(head?.version > TAKE_VERSION ? 'This recording needs a newer Quartal' : DAMAGED);
}

function* eventsIn(lines) {
  for (const line of lines) yield* parseLine(line);
}

/** A take whose events are parsed as they are reached, and can be played once. */
export function takeOfLog(log, seconds) {
  const lines = wholeLines(log);
  const head = parseHead(lines.next().value);
  return { ...head, seconds, params: readParams(head.params).params, events: eventsIn(lines) };
}

/** The same take as the text of a take file. */
export function fileTextOfLog(log, seconds) {
  const [head, ...lists] = wholeLines(log);
  const settings = JSON.stringify({ ...parseHead(head), seconds }).slice(1, -1);
  return `{${settings},"events":[\n${lists.map((list) => list.slice(1, -1)).join(',\n')}\n]}\n`;
}
