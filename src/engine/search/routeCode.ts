import {TWICE_AROUND_CUSHION_COUNT} from '../notation/routeName';
import type {Point} from '../table/types';

/**
 * A route packed into one integer: the first three cushions, how many of them precede the first
 * ball, that ball and its side, and whether the cue ball goes twice around.
 */
export type RouteCode = number;

export const NO_ROUTE: RouteCode = 0;

/** The most cushions that a listed path uses. */
export const MAX_CUSHION_COUNT = 7;

const ROUTE_CUSHION_COUNT = 3;
const BITS_PER_CUSHION = 3;
const THIRD_CUSHION_MASK = 0b111 << 6;
const LEADING_COUNT_SHIFT = 9;
const LEADING_COUNT_MASK = 0b11 << LEADING_COUNT_SHIFT;
const FIRST_BALL_SHIFT = 11;
const FIRST_BALL_MASK = 0b11 << FIRST_BALL_SHIFT;
const RIGHT_SIDE = 1 << 13;
const TWICE_AROUND = 1 << 14;

/** `cushionCount` includes this cushion. */
export function addRouteCushion(
  route: RouteCode,
  cushionIndex: number,
  cushionCount: number,
): RouteCode {
  if (cushionCount <= ROUTE_CUSHION_COUNT) {
    return (
      route | ((cushionIndex + 1) << (BITS_PER_CUSHION * (cushionCount - 1)))
    );
  }
  return cushionCount < TWICE_AROUND_CUSHION_COUNT
    ? route
    : route | TWICE_AROUND;
}

/** Adds the first ball, which the cue ball reached from `origin` after `cushionCount` cushions. */
export function addRouteBall(
  route: RouteCode,
  cushionCount: number,
  origin: Point,
  cueBall: Point,
  ball: Point & {index: number},
): RouteCode {
  if (cushionCount >= ROUTE_CUSHION_COUNT) {
    // After three cushions either ball may come first.
    return route | LEADING_COUNT_MASK;
  }
  const isRightSide =
    cushionCount === 0 &&
    (cueBall.x - origin.x) * (ball.y - origin.y) >
      (cueBall.y - origin.y) * (ball.x - origin.x);
  return (
    route |
    (cushionCount << LEADING_COUNT_SHIFT) |
    (ball.index << FIRST_BALL_SHIFT) |
    (isRightSide ? RIGHT_SIDE : 0)
  );
}

/** Whether two routes reach the same first ball after as many cushions. */
export function hasSameFirstHit(first: RouteCode, second: RouteCode): boolean {
  return !((first ^ second) & (LEADING_COUNT_MASK | FIRST_BALL_MASK));
}

/** Whether `route` reaches the ball at `ballIndex` of BALL_IDS, as `hasSameFirstHit` compares it. */
export function hasFirstHit(
  route: RouteCode,
  ballIndex: number,
  leadingCushionCount: number,
): boolean {
  return hasSameFirstHit(
    route,
    leadingCushionCount < ROUTE_CUSHION_COUNT
      ? (leadingCushionCount << LEADING_COUNT_SHIFT) |
          (ballIndex << FIRST_BALL_SHIFT)
      : LEADING_COUNT_MASK,
  );
}

/** Identifies a listed route. A short 4-Ball carom is another route when drawn or followed. */
export function getRouteKey(
  route: RouteCode,
  technique?: 'draw' | 'follow',
): string {
  const isShortCarom = !(route & (LEADING_COUNT_MASK | THIRD_CUSHION_MASK));
  return isShortCarom && technique
    ? `route-${route}-${technique}`
    : `route-${route}`;
}
