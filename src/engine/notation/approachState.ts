import {getBallStateAtTime} from '../physics/ballStateAtTime';
import type {BallState, Contact, ShotSimulation} from '../physics/types';

/** The segment that follows a contact starts at the contact's own time. */
const APPROACH_INTERVAL_SECONDS = 1e-9;

/** The cue ball's state just before `contact` changes it. */
export function getApproachState(
  {motions}: ShotSimulation,
  contact: Contact,
): BallState {
  const {segments} = motions.find(({ballId}) => ballId === 'cue')!;
  return getBallStateAtTime(segments, contact.t - APPROACH_INTERVAL_SECONDS);
}
