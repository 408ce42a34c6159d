import {isCushionName} from '../table/dimensions';
import type {BallId, CushionName} from '../table/types';

/** The order of the cue ball's contacts, split at its first ball. */
export interface Route {
  firstBallId: BallId;
  cushionsBefore: CushionName[];
  cushionsAfter: CushionName[];
}

/** `targets` are the cue ball's contacts, in order. Undefined when they include no ball. */
export function getRoute(
  targets: readonly (BallId | CushionName)[],
): Route | undefined {
  const firstBallId = targets.find(
    (target): target is BallId => !isCushionName(target),
  );
  if (!firstBallId) {
    return undefined;
  }
  const firstBallIndex = targets.indexOf(firstBallId);
  return {
    firstBallId,
    cushionsBefore: targets.slice(0, firstBallIndex).filter(isCushionName),
    cushionsAfter: targets.slice(firstBallIndex).filter(isCushionName),
  };
}
