import { clamp } from '../../utils/numbers';

/** The gap between pads is only drawn: every point of the grid plays. */
export const PAD_GAP = 4;

/** The strip under the top bar, which plays the top row. */
export const TOP_GAP = 4;

const SMALLEST_TEXT = 11;

/** How pads of this size are drawn. Small ones get thinner gaps and tighter corners. */
export function padMetrics({ width, height }, rows, columns) {
  const padWidth = width / columns;
  const padHeight = height / rows;
  const side = Math.min(padWidth, padHeight);
  const gap = side < 30 ? PAD_GAP / 2 : PAD_GAP;
  return { rows, columns, padWidth, padHeight, gap, radius: clamp(side / 6, 3, 12) };
}

/** The drawn face of a pad, as a style. */
export const padFace = ({ rows, padWidth, padHeight, gap, radius }, row, column) => ({
  position: 'absolute',
  left: column * padWidth + gap / 2,
  top: (rows - 1 - row) * padHeight + gap / 2,
  width: padWidth - gap,
  height: padHeight - gap,
  borderRadius: radius,
});

const emsOf = (text) =>
  [...text].reduce((sum, glyph) => sum + (/[A-G]/.test(glyph) ? 0.78 : 0.66), 0);

/**
 * The lines of a pad's label and their size. Where they cannot fit at a readable size it leaves out
 * the octave, then breaks the name in two, then gives null. A lone letter may reach into the gap.
 */
export function fitLabel({ text, octave = '', tone }, { padWidth, padHeight, gap }) {
  if (!text) return null;
  const roomy = Math.min(clamp(Math.min(padWidth, padHeight) / 4, 14, 22), 0.62 * padWidth);
  const largest = Math.max(SMALLEST_TEXT, roomy * (tone === 'dark' ? 0.8 : 1));
  const candidates = [
    { lines: [text], octave: String(octave) },
    { lines: [text], octave: '' },
    { lines: text.split(/(?=[A-G+−])/), octave: '' },
  ].map((label) => {
    const ems = Math.max(...label.lines.map((line) => emsOf(line + label.octave)));
    const fontSize = Math.min(
      largest,
      (padWidth - (ems < 1 ? 1 : gap + 1)) / ems,
      (padHeight - gap) / label.lines.length / 1.1
    );
    return { ...label, fontSize: Math.floor(fontSize) };
  });
  const label = candidates.find(({ fontSize }) => fontSize >= SMALLEST_TEXT);
  return label ? { ...label, octaveSize: Math.max(SMALLEST_TEXT, label.fontSize * 0.7) } : null;
}
