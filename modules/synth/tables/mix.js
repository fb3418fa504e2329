/**
 * The samples of a table with no partial above `harmonics` times the note: the wave, with itself
 * an octave and a fifth higher mixed in, so that a voice reads one table whatever the patch.
 * `cycleWithin(limit)` gives the wave's band-limited cycles.
 */
export function mixTable(cycleWithin, harmonics, octaveHarmonic, fifthHarmonic) {
  const note = cycleWithin(harmonics);
  if (octaveHarmonic + fifthHarmonic === 0) return { samples: note, cycles: 1 };

  // Half way between keeping the peak and adding the harmonics on top.
  const noteGain = 1 / (1 + (octaveHarmonic + fifthHarmonic) / 2);
  const partialGain = harmonics >= 2 ? noteGain : 0;
  const octaveGain = partialGain * octaveHarmonic;
  const fifthGain = partialGain * fifthHarmonic;
  const octave = cycleWithin(harmonics / 2);
  const fifth = cycleWithin(harmonics / 1.5);

  // Two cycles of the note hold three of the fifth and four of the octave.
  const size = fifth.length - 1;
  const noteStride = (2 * (note.length - 1)) / size;
  const octaveStride = (4 * (octave.length - 1)) / size;
  const noteMask = note.length - 2;
  const octaveMask = octave.length - 2;
  const fifthMask = size - 1;
  const samples = new Float32Array(size + 1);
  for (let i = 0; i <= size; i++) {
    samples[i] =
      noteGain * note[(i * noteStride) & noteMask] +
      fifthGain * fifth[(i * 3) & fifthMask] +
      octaveGain * octave[(i * octaveStride) & octaveMask];
  }
  return { samples, cycles: 2 };
}
