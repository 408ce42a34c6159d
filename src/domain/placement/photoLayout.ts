import {GAME_BALL_IDS} from '@/engine/table/dimensions';
import type {DetectedBall} from '@/vision/types';
import {getBallColor, type PlayerLayout} from '../layout';
import {separateBalls} from './separateBalls';

/** `layout` with the detected balls in place of its own; null unless they are exactly the balls of its game. */
export function createPhotoLayout(
  layout: PlayerLayout,
  detectedBalls: DetectedBall[],
): PlayerLayout | null {
  const ballIds = GAME_BALL_IDS[layout.game];
  const balls = ballIds.flatMap(id => {
    const matches = detectedBalls.filter(
      ({color}) => color === getBallColor(id, layout.cueColor),
    );
    const match = matches[id === 'red2' ? 1 : 0];
    return match ? {id, x: match.x, y: match.y} : [];
  });
  return balls.length === ballIds.length &&
    detectedBalls.length === ballIds.length
    ? separateBalls({...layout, balls})
    : null;
}
