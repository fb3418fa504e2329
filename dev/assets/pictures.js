import { COLOR } from '../../src/constants/theme';
import { DEFINITIONS, glowingLetter, grid, letter, litPad, plainFill } from './shapes';

const MARK = litPad + glowingLetter;

// A span is how much of the drawing a picture takes in. An Android launcher and splash screen show
// only the middle two thirds, perhaps as a circle, and a maskable web icon four fifths.
const ICON = { span: 1000, drawing: grid + MARK };
const ADAPTIVE = { pixels: 432, span: 1680 };

export const PICTURES = {
  'assets/icons/icon.png': { ...ICON, pixels: 1024 },
  'assets/icons/adaptive-background.png': { ...ADAPTIVE, drawing: grid + litPad },
  'assets/icons/adaptive-foreground.png': { ...ADAPTIVE, drawing: glowingLetter },
  'assets/icons/adaptive-monochrome.png': {
    ...ADAPTIVE,
    span: 1900,
    drawing: letter(COLOR.bright),
  },
  'assets/icons/splash.png': { pixels: 800, span: 1140, drawing: MARK },
  'assets/icons/favicon.png': { pixels: 96, span: 880, drawing: plainFill + MARK, rounded: true },
  'public/icons/icon-192.png': { ...ICON, pixels: 192, rounded: true },
  'public/icons/icon-512.png': { ...ICON, pixels: 512, rounded: true },
  'public/icons/maskable-512.png': { ...ICON, pixels: 512, span: 1360 },
  'public/icons/apple-touch-icon.png': { ...ICON, pixels: 180 },
};

export function toPage({ span, drawing, rounded }) {
  const style = `display: block; border-radius: ${rounded ? 22 : 0}%`;
  return `<body style="margin: 0">
    <svg viewBox="${-span / 2} ${-span / 2} ${span} ${span}" style="${style}">
      ${DEFINITIONS}${drawing}
    </svg>
  </body>`;
}
