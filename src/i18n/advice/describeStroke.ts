import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {formatAimNumber} from '@/domain/playback/markers';
import {formatThickness, roundThickness} from '@/domain/thickness';
import type {ShotNotation} from '@/engine/notation/types';
import {getCushionKind, getDistance} from '@/engine/table/dimensions';
import {getBall, getCrossProduct, getOffset} from '@/engine/table/geometry';
import type {BallId} from '@/engine/table/types';
import type {Translate} from '../translator';

/** Korean and Vietnamese players count the miscue limit as 3 tips, not 2. */
const CLOCK_TIPS_PER_TIP = 1.5;
/** Two reds whose distances differ by less than this factor are told apart by side instead. */
const DISTINCT_DISTANCE_RATIO = 1.2;

/** Names a ball so that the shooter can tell the two reds of 4-Ball apart. */
function getBallName(
  t: Translate,
  {game, balls, cueColor}: PlayerLayout,
  ballId: BallId,
): string {
  const color = getBallColor(ballId, cueColor);
  if (game === '3cushion' || color !== 'red') {
    return t(`advice.ball.${color}`);
  }
  const cueBall = getBall(balls, 'cue');
  const ball = getBall(balls, ballId);
  const otherRed = getBall(balls, ballId === 'obj1' ? 'red2' : 'obj1');
  const distanceRatio =
    getDistance(cueBall, ball) / getDistance(cueBall, otherRed);
  if (Math.max(distanceRatio, 1 / distanceRatio) >= DISTINCT_DISTANCE_RATIO) {
    return t(distanceRatio < 1 ? 'advice.ball.nearRed' : 'advice.ball.farRed');
  }
  const isOnLeft =
    getCrossProduct(getOffset(cueBall, otherRed), getOffset(cueBall, ball)) > 0;
  return t(isOnLeft ? 'advice.ball.leftRed' : 'advice.ball.rightRed');
}

function describeHit(
  t: Translate,
  layout: PlayerLayout,
  {aimPoint, firstBallId, thickness, side}: ShotNotation,
): string {
  const ball = getBallName(t, layout, firstBallId);
  if (aimPoint) {
    const cushion = t(`advice.cushion.${getCushionKind(aimPoint.cushion)}`);
    return t('advice.hit.cushionFirst', {
      ball,
      number: formatAimNumber(aimPoint.edgeNumber),
      cushion,
    });
  }
  const {eighths, deviation} = roundThickness(thickness);
  const parameters = {
    ball,
    side: t(`advice.side.${side}`),
    fraction: formatThickness(eighths / 8),
  };
  if (eighths === 8) {
    return t(
      deviation === 'exact' ? 'advice.hit.full' : 'advice.hit.nearlyFull',
      parameters,
    );
  }
  return t(`advice.hit.${deviation}`, parameters);
}

/** The tip position as a clock direction, to the half hour. */
export function describeTipDirection(
  t: Translate,
  {tipX, tipY}: ShotNotation,
): string {
  if (tipX === 0 && tipY === 0) {
    return t('advice.tip.center');
  }
  const halfHours =
    (Math.round((Math.atan2(tipX, tipY) * 12) / Math.PI) + 24) % 24;
  return t(halfHours % 2 ? 'advice.tip.halfHour' : 'advice.tip.hour', {
    hour: Math.floor(halfHours / 2) || 12,
  });
}

/** Each language's text uses the notation of its players: offsets, or a clock direction with tips. */
function describeTip(t: Translate, notation: ShotNotation): string {
  const {tipX, tipY} = notation;
  const direction = describeTipDirection(t, notation);
  if (tipX === 0 && tipY === 0) {
    return direction;
  }
  const describeOffset = (offsetDirection: string, tips: number) =>
    t('advice.tip.offset', {direction: offsetDirection, count: Math.abs(tips)});
  const offsets = [
    tipY &&
      describeOffset(
        t(tipY > 0 ? 'advice.tip.upper' : 'advice.tip.lower'),
        tipY,
      ),
    tipX &&
      describeOffset(
        t(tipX > 0 ? 'advice.side.right' : 'advice.side.left'),
        tipX,
      ),
  ];
  return t('advice.tip.position', {
    offsets: offsets.filter(Boolean).join(', '),
    clock: describeOffset(
      direction,
      Math.round(2 * CLOCK_TIPS_PER_TIP * Math.hypot(tipX, tipY)) / 2,
    ),
  });
}

/** How to play a shot: the hit, the tip, the stroke and the speed. */
export function getInstructionParts(
  t: Translate,
  layout: PlayerLayout,
  notation: ShotNotation,
): string[] {
  return [
    describeHit(t, layout, notation),
    describeTip(t, notation),
    t(`advice.stroke.${notation.stroke}`),
    t('advice.speed', {speed: notation.speed}),
  ];
}

export function getInstruction(
  t: Translate,
  layout: PlayerLayout,
  notation: ShotNotation,
): string {
  return getInstructionParts(t, layout, notation).join(' · ');
}
