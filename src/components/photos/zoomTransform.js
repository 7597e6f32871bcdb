// A transform is {scale, x, y}: the scaled photo's centre is at x, y from the viewport's centre.
// Points are relative to the viewport's centre too.

export const IDENTITY_TRANSFORM = Object.freeze({ scale: 1, x: 0, y: 0 });
const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function clampNumber(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

function getMidpoint([first, second = first]) {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getDistance([first, second = first]) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Moves the part of the photo at `from` to `to`, without uncovering the viewport's edges. */
function scaleAround(transform, scale, { from, to }, { width, height }) {
  const getOffset = (axis, length) => {
    const limit = (length * (scale - 1)) / 2;
    return clampNumber(
      to[axis] - ((from[axis] - transform[axis]) * scale) / transform.scale,
      -limit,
      limit,
    );
  };
  return { scale, x: getOffset('x', width), y: getOffset('y', height) };
}

/** Follows one finger's drag or two fingers' pinch, from `startPoints` to `points`. */
export function applyGesture(transform, startPoints, points, size) {
  const ratio = getDistance(startPoints) > 0 ? getDistance(points) / getDistance(startPoints) : 1;
  const scale = clampNumber(transform.scale * ratio, 1, MAX_SCALE);
  return scaleAround(
    transform,
    scale,
    { from: getMidpoint(startPoints), to: getMidpoint(points) },
    size,
  );
}

export function toggleZoom(transform, point, size) {
  return transform.scale > 1
    ? IDENTITY_TRANSFORM
    : scaleAround(transform, DOUBLE_TAP_SCALE, { from: point, to: point }, size);
}
