import { nextChunk } from './exportJobs';

const ONLY_JOB = 1;

self.onmessage = ({ data: request }) => {
  try {
    const chunk = nextChunk(ONLY_JOB, request);
    self.postMessage({ chunk }, chunk?.bytes ? [chunk.bytes.buffer] : []);
  } catch (error) {
    self.postMessage({ fault: error.message });
  }
};
