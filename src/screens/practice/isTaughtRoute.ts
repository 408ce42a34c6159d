import {hasSamePattern} from '@/domain/drills/drillProblem';
import {isSeedPath, type RatedShot, type Seed} from '@/engine';
import {
  describeInstruction,
  isScoring,
  type ScoringShot,
} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';

/** The first ball and three cushions. A further cushion does not make another route. */
const ROUTE_CONTACT_COUNT = 4;

function getContactKey({aim, side, contacts}: ScoringShot): string {
  const targets = contacts.map(({target}) => target);
  return String(
    aim.kind === 'ball'
      ? [side, ...targets.slice(0, ROUTE_CONTACT_COUNT)]
      : // After three cushions either ball may come first.
        targets.slice(0, ROUTE_CONTACT_COUNT - 1),
  );
}

/** Whether `shot` is the path of `taughtSeed`, or another stroke along the same route. */
export function isTaughtRoute(
  layout: TableLayout,
  taughtSeed: Seed,
  shot: RatedShot,
): boolean {
  const taughtShot = describeInstruction(
    layout,
    taughtSeed.profile,
    taughtSeed,
  );
  return (
    isSeedPath(shot) ||
    (isScoring(taughtShot) &&
      hasSamePattern(taughtShot, shot) &&
      getContactKey(taughtShot) === getContactKey(shot))
  );
}
