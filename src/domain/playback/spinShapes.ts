import type {BallState} from '@/engine/physics/types';
import type {Point} from '@/engine/table/types';
import type {Viewport} from '../diagram/geometry';
import {
  EMPTY_PATH_DATA,
  getCircleData,
  getLineData,
  getTableCircleData,
} from '../diagram/pathData';
import type {Vector3} from './ballRotation';

// In ball radii. A dot shrinks towards the ball's outline and stays inside it.
const DOT_RADIUS = 0.24;
const DOT_DISTANCE = 0.84;

/** The surface speed, in mm/s, at which the spin arrow has half of its greatest length. */
const HALF_ARROW_SPEED = 600;
/** The share of the ball's speed below which a spin is not named. */
const NEGLIGIBLE_SPIN_RATIO = 0.15;
/** Forward spin within this share of the speed is natural roll. */
const ROLLING_TOLERANCE = 0.02;
/** mm/s. */
const RESTING_SPEED = 0.01;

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

export function getRelativeSpin(
  {velocityX, velocityY, spinX, spinY, spinZ}: BallState,
  radius: number,
): RelativeSpin {
  'worklet';
  const speed = Math.hypot(velocityX, velocityY);
  if (speed < RESTING_SPEED) {
    return {heading: {x: 1, y: 0}, speed: 0, follow: 0, right: 0};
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
  'follow',
  'rolling',
  'stun',
  'draw',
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
  if (Math.abs(follow - speed) < ROLLING_TOLERANCE * speed) {
    return 'rolling';
  }
  if (Math.abs(follow) < NEGLIGIBLE_SPIN_RATIO * speed) {
    return 'stun';
  }
  return follow > 0 ? 'follow' : 'draw';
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

/** The dots of a ball on the table, seen from above. */
export function getTopDotsData(
  dots: Vector3[],
  center: Point,
  radius: number,
  viewport: Viewport,
): string {
  'worklet';
  const distance = DOT_DISTANCE * radius;
  return dots
    .filter(dot => dot[2] > 0)
    .map(([x, y, z]) =>
      getTableCircleData(
        {x: center.x + x * distance, y: center.y + y * distance},
        DOT_RADIUS * radius * Math.sqrt(z),
        viewport,
      ),
    )
    .join('');
}

/** The dots of a ball of screen `radius` about the origin, seen from behind. */
export function getRearDotsData(
  dots: Vector3[],
  heading: Point,
  radius: number,
): string {
  'worklet';
  const distance = DOT_DISTANCE * radius;
  return dots
    .map(([x, y, z]) => {
      const nearness = -(x * heading.x + y * heading.y);
      const center = {
        x: (x * heading.y - y * heading.x) * distance,
        y: -z * distance,
      };
      return nearness > 0
        ? getCircleData(center, (DOT_RADIUS / 2) * radius * Math.sqrt(nearness))
        : '';
    })
    .join('');
}

/** An arrow from the origin the way the ball's rear surface moves: towards the tip position that gives this spin. */
export function getSpinArrowData(
  {follow, right}: RelativeSpin,
  maxLength: number,
): string {
  'worklet';
  const surfaceSpeed = Math.hypot(follow, right);
  if (surfaceSpeed === 0) {
    return EMPTY_PATH_DATA;
  }
  const length = (maxLength * surfaceSpeed) / (surfaceSpeed + HALF_ARROW_SPEED);
  const headSize = Math.min(length / 2, maxLength / 5);
  const getArrowPoint = (along: number, across: number) => ({
    x: (along * right + across * follow) / surfaceSpeed,
    y: (across * right - along * follow) / surfaceSpeed,
  });
  const tip = getArrowPoint(length, 0);
  return (
    getLineData([getArrowPoint(0, 0), tip]) +
    getLineData([
      getArrowPoint(length - headSize, headSize),
      tip,
      getArrowPoint(length - headSize, -headSize),
    ])
  );
}
