import { createWorkletRuntime, runOnRuntimeAsync, scheduleOnRuntime } from 'react-native-worklets';

// Each worklet requires its module itself, since an import would be captured from this thread.
function nextChunk(jobId, request) {
  'worklet';
  return require('./exportJobs').nextChunk(jobId, request);
}

function dropJob(jobId) {
  'worklet';
  require('./exportJobs').dropJob(jobId);
}

let runtime;
let lastJobId = 0;

/** One export on a worklet runtime. A runtime cannot be closed, so all exports share one. */
export function openExportThread() {
  runtime ??= createWorkletRuntime({ name: 'QuartalExport', enableEventLoop: false });
  const jobId = ++lastJobId;
  return {
    start: (request) => runOnRuntimeAsync(runtime, nextChunk, jobId, request),
    next: () => runOnRuntimeAsync(runtime, nextChunk, jobId, null),
    close: () => scheduleOnRuntime(runtime, dropJob, jobId),
  };
}
