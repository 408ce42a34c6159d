import type {BallState} from '@/engine/physics/types';
import type {Point} from '@/engine/table/types';
import type {Viewport} from '../diagram/geometry';
import {
  EMPTY_PATH_DATA,
  getLineData,
  getTableCircleData,
  roundCoordinate,
} from '../diagram/pathData';
import type {BallAxes} from './ballRotation';

// A dot shrinks towards the ball's outline and stays inside it.
const DOT_RADIUS_BALL_RADII = 0.24;
const DOT_DISTANCE_BALL_RADII = 0.84;

/** The surface speed at which the spin arrow has half of its greatest length. */
const HALF_ARROW_MM_PER_SECOND = 600;
/** The fraction of the ball's speed below which a spin is not named. */
const NEGLIGIBLE_SPIN_RATIO = 0.15;
/** Forward spin within this fraction of the speed is natural roll. */
const ROLLING_TOLERANCE_FRACTION = 0.02;
const RESTING_MM_PER_SECOND = 0.01;

/** A ball's motion as seen from behind it. Spins are surface speeds in mm/s. */
export interface RelativeSpin {
  /** A unit vector along the ball's travel. */
  heading: Point;
  speed: number;
  /** Negative for draw. */
  follow: number;
  /** Negative for left spin. */
  right: number;
}

export const NO_SPIN: RelativeSpin = {
  heading: {x: 1, y: 0},
  speed: 0,
  follow: 0,
  right: 0,
};

export function getRelativeSpin(
  {velocityX, velocityY, spinX, spinY, spinZ}: BallState,
  radius: number,
): RelativeSpin {
  'worklet';
  const speed = Math.hypot(velocityX, velocityY);
  if (speed < RESTING_MM_PER_SECOND) {
    return NO_SPIN;
  }
  const heading = {x: velocityX / speed, y: velocityY / speed};
  return {
    heading,
    speed,
    follow: radius * (spinY * heading.x - spinX * heading.y),
    right: radius * spinZ,
  };
}

export const ROLL_NAMES = [
  'topspin',
  'rolling',
  'sliding',
  'backspin',
  'resting',
] as const;

export function getRollName({
  speed,
  follow,
}: RelativeSpin): (typeof ROLL_NAMES)[number] {
  'worklet';
  if (speed === 0) {
    return 'resting';
  }
  if (Math.abs(follow - speed) < ROLLING_TOLERANCE_FRACTION * speed) {
    return 'rolling';
  }
  if (Math.abs(follow) < NEGLIGIBLE_SPIN_RATIO * speed) {
    return 'sliding';
  }
  return follow > 0 ? 'topspin' : 'backspin';
}

export const SIDE_SPIN_NAMES = ['left', 'none', 'right'] as const;

export function getSideSpinName({
  speed,
  right,
}: RelativeSpin): (typeof SIDE_SPIN_NAMES)[number] {
  'worklet';
  if (Math.abs(right) <= NEGLIGIBLE_SPIN_RATIO * speed) {
    return 'none';
  }
  return right > 0 ? 'right' : 'left';
}

/** The visible dot of each axis, for a ball at the table's origin seen from above. */
export function getTopDotsData(
  axes: BallAxes,
  radiusMm: number,
  viewport: Viewport,
): string {
  'worklet';
  return axes
    .map(([x, y, z]) => {
      const distance = Math.sign(z) * DOT_DISTANCE_BALL_RADII * radiusMm;
      return getTableCircleData(
        {x: x * distance, y: y * distance},
        DOT_RADIUS_BALL_RADII * radiusMm * Math.sqrt(Math.abs(z)),
        viewport,
      );
    })
    .join('');
}

/** The near half of the great circle around each axis, for a ball of screen `radius` at the origin seen from behind. */
export function getGreatCirclesData(
  axes: BallAxes,
  heading: Point,
  radius: number,
): string {
  'worklet';
  return axes
    .map(([x, y, z]) => {
      const depth = x * heading.x + y * heading.y;
      // The ellipse's major axis is perpendicular to the projection of the ball's axis.
      const angle = Math.atan2(-z, x * heading.y - y * heading.x) + Math.PI / 2;
      const [endX, endY, minorRadius, degrees] = [
        radius * Math.cos(angle),
        radius * Math.sin(angle),
        radius * Math.abs(depth),
        (angle * 180) / Math.PI,
      ].map(roundCoordinate);
      return `M${-endX} ${-endY}A${radius} ${minorRadius} ${degrees} 0 ${depth > 0 ? 1 : 0} ${endX} ${endY}`;
    })
    .join('');
}

/** An arrow through the origin in the direction in which the ball's rear surface moves. */
export function getSpinArrowData(
  {follow, right}: RelativeSpin,
  maxLength: number,
): string {
  'worklet';
  const surfaceSpeed = Math.hypot(follow, right);
  if (surfaceSpeed === 0) {
    return EMPTY_PATH_DATA;
  }
  const length =
    (maxLength * surfaceSpeed) / (surfaceSpeed + HALF_ARROW_MM_PER_SECOND);
  const headSize = Math.min(length, maxLength / 3);
  const getArrowPoint = (along: number, across: number) => ({
    x: (along * right + across * follow) / surfaceSpeed,
    y: (across * right - along * follow) / surfaceSpeed,
  });
  const tip = getArrowPoint(length, 0);
  return (
    getLineData([getArrowPoint(-length, 0), tip]) +
    getLineData([
      getArrowPoint(length - headSize, headSize),
      tip,
      getArrowPoint(length - headSize, -headSize),
    ])
  );
}
