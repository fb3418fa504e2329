import { useMemo } from 'react';

import Plot from './Plot';

const MOST_POINTS = 256;

/** Draws samples that lie between −1 and 1. */
export default function WavePlot({ samples, label = 'The shape of the wave', ...props }) {
  const levels = useMemo(() => {
    const length = Math.min(MOST_POINTS, samples.length);
    const sampleAt = (index) => samples[Math.floor((index * samples.length) / length)];
    return Array.from({ length }, (_, index) => (sampleAt(index) + 1) / 2);
  }, [samples]);
  return <Plot levels={levels} label={label} {...props} />;
}
