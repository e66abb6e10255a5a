export const SHAKE_DURATION_MS = 240;
/** Horizontal offsets in points, evenly spaced over the duration. */
export const SHAKE_OFFSETS = [0, -3, 3, -2, 2, 0];
