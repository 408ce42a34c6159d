import type {Shot} from '../physics/types';
import {getCushionKind} from '../table/dimensions';
import {OPPOSITE_CUSHIONS} from '../table/geometry';
import type {Mirror} from '../table/mirror';
import type {Aim, Instruction} from './instruction';
import {getRailLengthPoints} from './railAim';

/** Negates a left-right value under a single reflection. */
function mirrorLateralValue(value: number, mirror: Mirror): number {
  return mirror.x === mirror.y ? value : 0 - value;
}

function mirrorAim(aim: Aim, mirror: Mirror): Aim {
  if (aim.kind === 'ball') {
    return {...aim, offset: mirrorLateralValue(aim.offset, mirror)};
  }
  const {cushion, points} = aim;
  const [isReversed, isOpposite] =
    getCushionKind(cushion) === 'long'
      ? [mirror.x, mirror.y]
      : [mirror.y, mirror.x];
  return {
    kind: 'rail',
    cushion: isOpposite ? OPPOSITE_CUSHIONS[cushion] : cushion,
    points: isReversed ? getRailLengthPoints(cushion) - points : points,
  };
}

export function mirrorInstruction(
  {aim, tipX, tipY, speed}: Instruction,
  mirror: Mirror,
): Instruction {
  return {
    aim: mirrorAim(aim, mirror),
    tipX: mirrorLateralValue(tipX, mirror),
    tipY,
    speed,
  };
}

export function mirrorShot(shot: Shot, mirror: Mirror): Shot {
  const degrees = shot.directionDegrees % 360;
  const reflectedDegrees = mirror.x ? 180 - degrees : degrees;
  return {
    ...shot,
    directionDegrees: mirror.y ? -reflectedDegrees : reflectedDegrees,
    tipOffsetX: mirrorLateralValue(shot.tipOffsetX, mirror),
  };
}
