import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {hasKiss} from '@/engine/rules/scoring';
import {
  findScoringWindow,
  type AimVariant,
  type ScoringWindow,
  type Path,
} from '@/engine';
import type {TableLayout} from '@/engine/table/types';
import {createShotPlayback} from './shotPlayback';
import type {Trail} from './trail';

/** Millimetres, roughly, for which a miss is drawn past the moment of the point. */
const OVERSHOOT_DISTANCE = 350;

interface NearMiss extends AimVariant {
  /** The cue ball's trail, which is drawn up to `endTime`. */
  trail: Trail;
  endTime: number;
  hasKiss: boolean;
}

/** The range of aims that scores, and what happens just outside it on each side. */
export interface MissExplanation {
  edges: ScoringWindow['edges'];
  misses: NearMiss[];
}

function createNearMiss(
  layout: TableLayout,
  scoringTime: number,
  variant: AimVariant,
): NearMiss {
  const {cueTrail, simulation} = createShotPlayback(layout, variant.shot);
  const {velocityX, velocityY} = getBallStateAtTime(
    cueTrail.segments,
    scoringTime,
  );
  const endTime = Math.min(
    scoringTime + OVERSHOOT_DISTANCE / Math.hypot(velocityX, velocityY),
    simulation.duration,
  );
  const drawnContacts = simulation.contacts.filter(({t}) => t <= endTime);
  return {
    ...variant,
    trail: cueTrail,
    endTime,
    hasKiss: hasKiss(layout.game, drawnContacts),
  };
}

/** Undefined for a safety. */
export function explainMisses(
  layout: TableLayout,
  path: Path,
): MissExplanation | undefined {
  const scoringWindow = findScoringWindow(layout, path);
  const scoringTime = path.contacts[path.contacts.length - 1].t;
  return (
    scoringWindow && {
      edges: scoringWindow.edges,
      misses: scoringWindow.misses.map(variant =>
        createNearMiss(layout, scoringTime, variant),
      ),
    }
  );
}
