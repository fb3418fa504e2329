const FIRST_CHANNEL = 1;
const LAST_CHANNEL = 16;
const DRUM_CHANNEL = 10;

/** The channels that notes play on, numbered from 1, in the order of their first use. */
export function noteChannels({ mode, baseChannel, channelCount, skipDrumChannel }) {
  if (mode === 'single') return [baseChannel];
  const direction = baseChannel === LAST_CHANNEL ? -1 : 1;
  return Array.from(
    { length: LAST_CHANNEL - 1 },
    (_, index) => baseChannel + direction * (index + 1)
  )
    .filter((channel) => channel <= LAST_CHANNEL && !(skipDrumChannel && channel === DRUM_CHANNEL))
    .slice(0, channelCount);
}

/** The MPE zone to announce, or null. A zone has no holes, so it spans a skipped channel too. */
export function mpeZone(config) {
  const { mode, announceMpe, baseChannel } = config;
  const canManage = baseChannel === FIRST_CHANNEL || baseChannel === LAST_CHANNEL;
  if (mode !== 'perNote' || !announceMpe || !canManage) return null;
  return { manager: baseChannel, size: Math.abs(noteChannels(config).pop() - baseChannel) };
}

/** Says where the notes go, as in "Notes play on channels 2–9 and 11–16." */
export function describeChannels(config) {
  const channels = noteChannels(config).sort((a, b) => a - b);
  const firsts = channels.filter((channel) => !channels.includes(channel - 1));
  const lasts = channels.filter((channel) => !channels.includes(channel + 1));
  const runs = firsts.map((first, run) =>
    first === lasts[run] ? first : `${first}–${lasts[run]}`
  );
  const noun = channels.length === 1 ? 'channel' : 'channels';
  return `Notes play on ${noun} ${runs.join(' and ')}${mpeZone(config) ? ', as an MPE zone' : ''}.`;
}
