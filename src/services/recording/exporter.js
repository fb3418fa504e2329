import { safeFileName } from '../../utils/fileName';

const FORMATS = {
  wav: { extension: 'wav', mimeType: 'audio/wav' },
  midi: { extension: 'mid', mimeType: 'audio/midi' },
};

/**
 * Exports one recording at a time. Another thread does the work, a chunk for each request, so the
 * grid stays playable and memory flat. `onChange` gets `{ id, format, percent }`, or null.
 */
export function createExporter({ archive, midi, files, openExportThread, notices, onChange }) {
  let present = null;

  function show(job) {
    present = job;
    onChange(job && { ...job });
  }

  async function copyChunks(job, request, writer) {
    const thread = openExportThread();
    try {
      let chunk = await thread.start(request);
      while (chunk && present === job) {
        const percent = Math.floor(100 * chunk.progress);
        if (percent !== job.percent) show(Object.assign(job, { percent }));
        [chunk] = await Promise.all([thread.next(), chunk.bytes && writer.write(chunk.bytes)]);
      }
    } finally {
      thread.close();
    }
  }

  async function run(job) {
    const { format } = job;
    const { name, seconds, log } = await archive.open(job.id);
    if (present !== job) return;
    const { extension, mimeType } = FORMATS[format];
    const writer = await files.createWriter({ name: safeFileName(name, extension), mimeType });
    let shared = false;
    try {
      await copyChunks(job, { format, log, seconds, midiConfig: midi.getState().config }, writer);
      if (present !== job) return;
      await writer.share();
      shared = true;
    } finally {
      if (!shared) await writer.discard();
    }
  }

  return {
    async exportAs(id, format) {
      if (present) return;
      const job = { id, format, percent: 0 };
      show(job);
      await run(job).catch((error) => notices.report(error, 'The recording could not be exported'));
      if (present === job) show(null);
    },
    cancelExport: () => show(null),
  };
}
