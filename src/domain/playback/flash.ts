import {toScreenPoint, type Viewport} from '../diagram/geometry';
import {EMPTY_PATH_DATA, getCircleData} from '../diagram/pathData';
import type {PlaybackContact} from './shotPlayback';

/** Seconds of shot time. */
const FLASH_DURATION = 0.4;

/** A ring that spreads and thins from each recent contact. Fill it with the even-odd rule. */
export function getFlashData(
  contacts: readonly PlaybackContact[],
  time: number,
  maxRadius: number,
  viewport: Viewport,
): string {
  'worklet';
  const rings = contacts
    .filter(({t}) => time > 0 && time >= t && time < t + FLASH_DURATION)
    .map(({t, touchPoint}) => {
      const progress = Math.sqrt((time - t) / FLASH_DURATION);
      const center = toScreenPoint(touchPoint, viewport);
      const outerRadius = maxRadius * (0.4 + 0.6 * progress);
      return (
        getCircleData(center, outerRadius) +
        getCircleData(center, outerRadius * progress)
      );
    });
  return rings.join('') || EMPTY_PATH_DATA;
}
