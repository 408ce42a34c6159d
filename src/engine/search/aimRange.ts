/** Directions in degrees, with `start` below `end`. */
export interface AimRange {
  start: number;
  end: number;
}

/** `intervalCount` + 1 evenly spaced aims from `start` to `end`. */
export function divideRange(
  {start, end}: AimRange,
  intervalCount: number,
): number[] {
  const aims = [];
  for (let index = 0; index <= intervalCount; index++) {
    aims.push(start + ((end - start) * index) / intervalCount);
  }
  return aims;
}

/** Shrinks `range` to the larger part that `obstacle` leaves of it. */
export function subtractRange(range: AimRange, obstacle: AimRange): void {
  if (obstacle.start - range.start > range.end - obstacle.end) {
    range.end = Math.min(range.end, obstacle.start);
  } else {
    range.start = Math.max(range.start, obstacle.end);
  }
}
