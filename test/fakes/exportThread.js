import { dropJob, nextChunk } from '../../workers/exportJobs';

/** The real export jobs, on the calling thread. */
export function openFakeExportThread() {
  const jobId = {};
  return {
    start: async (request) => nextChunk(jobId, JSON.parse(JSON.stringify(request))),
    next: async () => nextChunk(jobId, null),
    close: () => dropJob(jobId),
  };
}
