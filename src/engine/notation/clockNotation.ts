import type {TipPosition} from './cueAction';

/** Korean and Vietnamese players count the miscue limit as 3 tips, not 2. */
const CLOCK_TIPS_PER_TIP = 1.5;
const RADIANS_PER_HALF_HOUR = Math.PI / 12;

export interface ClockPosition {
  /** Clockwise from 12 o'clock, 0 to 23. */
  halfHours: number;
  /** 0 to 3 in half steps. */
  tips: number;
}

export function getClockPosition({tipX, tipY}: TipPosition): ClockPosition {
  return {
    halfHours:
      (Math.round(Math.atan2(tipX, tipY) / RADIANS_PER_HALF_HOUR) + 24) % 24,
    tips: Math.round(2 * CLOCK_TIPS_PER_TIP * Math.hypot(tipX, tipY)) / 2,
  };
}

/** The point that a player strikes after reading `tipPosition` in the clock notation. */
export function getClockReading(tipPosition: TipPosition): TipPosition {
  const {halfHours, tips} = getClockPosition(tipPosition);
  const radius = tips / CLOCK_TIPS_PER_TIP;
  const angle = halfHours * RADIANS_PER_HALF_HOUR;
  return {
    tipX: tipPosition.tipX && radius * Math.sin(angle),
    tipY: tipPosition.tipY && radius * Math.cos(angle),
  };
}
