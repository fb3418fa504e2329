import { COLOR } from '../../src/constants/theme';

// Quartal's mark is a Q: the ring of a finger around a lit pad, and the vibrato that it slides away
// with. Shapes are SVG, drawn around the origin.
const PAD = 244;
const PAD_GAP = 18;
const PAD_RADIUS = 48;
const RING_RADIUS = 284;
const LINE_WIDTH = 62;

const gradient = (id, top, bottom, direction = 'y2="1"') =>
  `<linearGradient id="${id}" x2="0" ${direction}>
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;

const blur = (id, radius) =>
  `<filter id="${id}" x="-1" y="-1" width="3" height="3" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="${radius}"/>
  </filter>`;

export const DEFINITIONS = `<defs>
  ${gradient('pad', COLOR.pressed, COLOR.panelTop)}
  ${gradient('lit', COLOR.activeEdge, COLOR.active, 'y1="-0.7" y2="0.9"')}
  ${gradient('line', COLOR.bright, COLOR.teal, 'gradientUnits="userSpaceOnUse" y1="-560" y2="60"')}
  <radialGradient id="dusk" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="760">
    <stop offset="0.45" stop-color="${COLOR.stageTop}" stop-opacity="0"/>
    <stop offset="1" stop-color="${COLOR.stageTop}" stop-opacity="0.8"/>
  </radialGradient>
  ${blur('halo', 60)}
  ${blur('bloom', 24)}
</defs>`;

function pad(column, row, paint) {
  const [x, y] = [column, -row].map((index) => index * (PAD + PAD_GAP) - PAD / 2);
  return `<rect x="${x}" y="${y}" width="${PAD}" height="${PAD}" rx="${PAD_RADIUS}" ${paint}/>`;
}

const CENTRE_NOTE = 66;
const ACCIDENTALS = [1, 3, 6, 8, 10];

/** As on the instrument: a semitone to the right and a fourth upward, with C edged in gold. */
function restingPad(column, row) {
  const pitchClass = (CENTRE_NOTE + column + 5 * row) % 12;
  const fill = ACCIDENTALS.includes(pitchClass) ? COLOR.panel : 'url(#pad)';
  const edge = pitchClass === 0 ? COLOR.gold : COLOR.buttonEdge;
  return pad(column, row, `fill="${fill}" stroke="${edge}" stroke-width="5"`);
}

/** A falling sine that thins at both ends, as a path of overlapping dots. */
function vibrato() {
  const dotCount = 400;
  return Array.from({ length: dotCount + 1 }, (_, index) => {
    const along = index / dotCount;
    const x = -20 + 400 * along;
    const y = 205 + 100 * along - 54 * Math.sin(2 * Math.PI * along);
    const radius = (LINE_WIDTH / 2) * (0.2 + 0.8 * Math.sin(Math.PI * along ** 1.2));
    const halfTurn = `a ${radius} ${radius} 0 0 0`;
    return `M ${x - radius} ${y} ${halfTurn} ${2 * radius} 0 ${halfTurn} ${-2 * radius} 0`;
  }).join(' ');
}

const AROUND = [-2, -1, 0, 1, 2];
const cover = (fill) => `<rect x="-50%" y="-50%" width="100%" height="100%" fill="${fill}"/>`;

export const grid = [
  cover(COLOR.stageTop),
  ...AROUND.flatMap((row) => AROUND.map((column) => restingPad(column, row))),
  cover('url(#dusk)'),
].join('');

export const litPad =
  pad(
    0,
    0,
    `fill="${COLOR.glow}" stroke="${COLOR.active}" stroke-width="130" filter="url(#halo)"`
  ) + pad(0, 0, `fill="url(#lit)" stroke="${COLOR.activeEdge}" stroke-width="8"`);

export const plainFill = cover(COLOR.button);

export const letter = (paint) =>
  `<circle r="${RING_RADIUS}" fill="none" stroke="${paint}" stroke-width="${LINE_WIDTH}"/>
  <path fill="${paint}" d="${vibrato()}"/>`;

export const glowingLetter = `<g filter="url(#bloom)" opacity="0.7">${letter(COLOR.teal)}</g>
  ${letter('url(#line)')}`;
