import {correctShot} from '@/engine';
import {createShot} from '@/engine/notation/cueAction';
import {createInstruction, findNearestAim} from '@/engine/notation/instruction';
import {getTouchingDirections, isTouchingFoul} from '@/engine/rules/fouls';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import type {PlayerLayout} from '../layout';
import {separateBalls} from '../placement/separateBalls';
import {decodeInteger} from './base36';
import {decodeCueAction, type ShotDecoder} from './shotCode';

const DIRECTION_STEPS_PER_DEGREE = 1000;
const SPEED_STEPS_PER_LEVEL = 2;

/** Their product is the largest reduction of a gap by rounding to whole millimetres. */
const GAP_STEP_MM = 0.1;
const MAX_GAP_STEP_COUNT = 15;

/** The sender's shot was legal, so a ball or cushion that it plays into touches only through rounding. */
function restoreGap(
  layout: PlayerLayout,
  directionDegrees: number,
  stepCount = 0,
): PlayerLayout {
  const contact = getTouchingDirections(layout).find(direction =>
    isTouchingFoul([direction], directionDegrees),
  );
  if (!contact || stepCount === MAX_GAP_STEP_COUNT) {
    return layout;
  }
  const scale = GAP_STEP_MM / Math.hypot(contact.x, contact.y);
  const balls = layout.balls.map(ball =>
    ball.id === 'cue'
      ? {...ball, x: ball.x - scale * contact.x, y: ball.y - scale * contact.y}
      : ball,
  );
  return restoreGap(
    separateBalls({...layout, balls}),
    directionDegrees,
    stepCount + 1,
  );
}

/** Version 1 holds a free direction on rounded balls, which becomes the nearest instruction that scores. */
export const decodeVersion1Shot: ShotDecoder = (
  digits,
  roundedLayout,
  profile,
) => {
  const directionDegrees =
    decodeInteger(digits.slice(0, 4)) / DIRECTION_STEPS_PER_DEGREE;
  const cueAction = decodeCueAction(
    digits.slice(4, 7),
    roundedLayout.game,
    SPEED_STEPS_PER_LEVEL,
  );
  if (directionDegrees >= 360 || !cueAction) {
    return null;
  }
  const layout = restoreGap(roundedLayout, directionDegrees);
  const describedShot =
    correctShot(layout, profile, createShot(directionDegrees, cueAction)) ??
    describeInstruction(
      layout,
      profile,
      createInstruction(findNearestAim(layout, directionDegrees), cueAction),
    );
  return {
    layout,
    shot: {...describedShot, rank: decodeInteger(digits.slice(7))},
  };
};
