import type {Path} from '@/engine';
import {getRoute} from '@/engine/notation/route';
import type {BallId, CushionName} from '@/engine/table/types';

const COMPARED_CUSHION_COUNT = 3;

/** What two routes must share to count as the same. */
export interface RouteIdentity {
  /** Null after three leading cushions, when either ball may come first. */
  firstBallId: BallId | null;
  /** The first three. */
  cushions: CushionName[];
  isCushionFirst: boolean;
}

/** `targets` are the cue ball's contacts up to the point. */
export function getRouteIdentity(
  targets: (BallId | CushionName)[],
): RouteIdentity {
  const {firstBallId, cushionsBefore, cushionsAfter} = getRoute(targets)!;
  return {
    firstBallId:
      cushionsBefore.length < COMPARED_CUSHION_COUNT ? firstBallId : null,
    cushions: [...cushionsBefore, ...cushionsAfter].slice(
      0,
      COMPARED_CUSHION_COUNT,
    ),
    isCushionFirst: cushionsBefore.length > 0,
  };
}

/** The rank of the best path that takes `route`; Infinity when none does. */
export function findRouteRank(paths: Path[], route: RouteIdentity): number {
  const matchingPath = paths.find(({contacts}) => {
    const listedRoute = getRouteIdentity(contacts.map(({target}) => target));
    return (
      listedRoute.isCushionFirst === route.isCushionFirst &&
      listedRoute.cushions.join() === route.cushions.join() &&
      (listedRoute.firstBallId === null ||
        listedRoute.firstBallId === route.firstBallId)
    );
  });
  return matchingPath?.rank ?? Infinity;
}
