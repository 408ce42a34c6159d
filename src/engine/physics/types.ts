import type {BallId, BallPosition, CushionName, Point} from '../table/types';

/** The cue ball's state as it leaves the tip. */
export interface Shot {
  /** Direction of travel, counter-clockwise from +x. */
  directionDegrees: number;
  speedMetersPerSecond: number;
  /** Contact offset in ball radii; right is positive. */
  tipOffsetX: number;
  /** Contact offset in ball radii; up is positive. */
  tipOffsetY: number;
}

/** A contact at `t` seconds. x and y are the centre of `ballId`. */
export interface Contact extends Point {
  t: number;
  ballId: BallId;
  target: BallId | CushionName;
}

/** A ball at one instant, in mm, mm/s and rad/s. The spin axes are right-handed, with z up. */
export interface BallState extends Point {
  velocityX: number;
  velocityY: number;
  spinX: number;
  spinY: number;
  spinZ: number;
}

/** Constant acceleration from the state at `startTime` until the next segment starts. */
export interface MotionSegment extends BallState {
  startTime: number;
  accelerationX: number;
  accelerationY: number;
  spinAccelerationX: number;
  spinAccelerationY: number;
  /** The magnitude of `spinZ` falls at this rate until it is zero. */
  sideSpinDeceleration: number;
}

/** The first segment starts at time 0, and the last one is the ball at rest. */
export interface BallMotion {
  ballId: BallId;
  segments: MotionSegment[];
}

export interface ShotSimulation {
  /** Every ball's contacts, in time order. */
  contacts: Contact[];
  /** In the order of the layout's balls. */
  motions: BallMotion[];
  /** In the order of the layout's balls. */
  finalBalls: BallPosition[];
  /** Seconds until every ball rests. */
  duration: number;
}
