const AVERAGE_MS = 50;
const AVERAGE_MARGIN = 0.03;
const FINGER_MARGIN = 0.25;
const SETTLED_CENTS = 0.01;

// Holds 50 ms of moves at up to 640 a second.
const TRAIL_LENGTH = 32;

/** The share of a note's error that is left after 10 ms: 1 − k, where k = speed² / 2. */
export const snapRetention = (snapSpeed) => 1 - 0.5 * snapSpeed * snapSpeed;

/** Makes the fret nearest `step` the finger's target, and notes where its neighbours begin. */
export function aimFinger(finger, step) {
  const { frets, padSteps } = finger.layout;
  const rung = frets.nearestRung(step);
  const targetStep = frets.stepAt(rung);
  const stepsBelow = targetStep - frets.stepAt(rung - 1);
  const stepsAbove = frets.stepAt(rung + 1) - targetStep;
  finger.targetStep = targetStep;
  finger.lowBorder = targetStep - stepsBelow / 2;
  finger.highBorder = targetStep + stepsAbove / 2;
  finger.lowUnit = Math.min(stepsBelow, padSteps);
  finger.highUnit = Math.min(stepsAbove, padSteps);
}

/**
 * One touch on the grid. `touchStep` is where it is and `playedStep` what it sounds: the two move
 * together, so vibrato is heard at once, while snap pulls `playedStep` toward `targetStep`.
 */
export function createFinger(id, layout, x, row, nowMs) {
  const step = layout.stepAt(x, row);
  const finger = {
    id,
    layout,
    x,
    row,
    height: 0,
    octaves: 0,
    tuningCents: 0,
    voice: null,
    touchStep: step,
    playedStep: step,
    targetStep: 0,
    lowBorder: 0,
    highBorder: 0,
    lowUnit: 0,
    highUnit: 0,
    snappedAtMs: nowMs,
    movedAtMs: -Infinity,
    moves: 0,
    trailSteps: [step],
    trailMs: [-Infinity],
  };
  aimFinger(finger, step);
  return finger;
}

/** How far `step` is past the target's nearer border, in pads, or in frets if they are narrower. */
const overshoot = (finger, step) =>
  step > finger.targetStep
    ? (step - finger.highBorder) / finger.highUnit
    : (finger.lowBorder - step) / finger.lowUnit;

function averageStep({ moves, trailSteps, trailMs }, nowMs) {
  const startMs = nowMs - AVERAGE_MS;
  const oldest = Math.max(0, moves - TRAIL_LENGTH + 1);
  let sum = 0;
  for (let move = moves, untilMs = nowMs; untilMs > startMs; move--) {
    const slot = move % TRAIL_LENGTH;
    const sinceMs = move === oldest ? startMs : Math.max(startMs, trailMs[slot]);
    sum += trailSteps[slot] * (untilMs - sinceMs);
    untilMs = sinceMs;
  }
  return sum / AVERAGE_MS;
}

// Tremor on a border would flip the target for ever, so a small overshoot has to last.
function followBorders(finger, nowMs) {
  const past = overshoot(finger, finger.touchStep);
  if (past <= 0) return;
  if (past >= FINGER_MARGIN || overshoot(finger, averageStep(finger, nowMs)) >= AVERAGE_MARGIN) {
    aimFinger(finger, finger.touchStep);
  }
}

function pull(finger, nowMs, retention) {
  if (retention < 1 && finger.playedStep !== finger.targetStep) {
    const left = retention ** ((nowMs - finger.snappedAtMs) / 10);
    const errorSteps = (finger.playedStep - finger.targetStep) * left;
    const settled = Math.abs(errorSteps) * finger.layout.centsPerStep < SETTLED_CENTS;
    finger.playedStep = finger.targetStep + (settled ? 0 : errorSteps);
  }
  finger.snappedAtMs = nowMs;
}

/** Applies the snap of the time that has passed, however long that is. */
export function snapFinger(finger, nowMs, retention) {
  pull(finger, nowMs, retention);
  followBorders(finger, nowMs);
}

export function slideFinger(finger, x, nowMs, retention) {
  pull(finger, nowMs, retention);
  const step = finger.layout.stepAt(x, finger.row);
  const slot = ++finger.moves % TRAIL_LENGTH;
  finger.trailSteps[slot] = step;
  finger.trailMs[slot] = nowMs;
  finger.playedStep += step - finger.touchStep;
  finger.touchStep = step;
  finger.x = x;
  finger.movedAtMs = nowMs;
  followBorders(finger, nowMs);
}

/** Whether the finger is in tune, and would stay so if it rested. */
export const isSettled = (finger) =>
  finger.playedStep === finger.targetStep &&
  (overshoot(finger, finger.touchStep) <= 0 || finger.snappedAtMs - finger.movedAtMs >= AVERAGE_MS);
