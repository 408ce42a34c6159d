import {
  createInstruction,
  getAdjacentAim,
  getInstructedShot,
  type Aim,
} from '../notation/instruction';
import {getLeftwardSign} from '../notation/railAim';
import {getAimNumber} from '../notation/railScale';
import {
  describeInstruction,
  isScoring,
  type DescribedShot,
  type ScoringShot,
} from '../skill/describeInstruction';
import type {TableLayout} from '../table/types';
import {EXTRA_CUSHION_COUNT, getCleanRoute} from './cleanPoint';
import {hasSameFirstHit, NO_ROUTE} from './routeCode';
import {createSearchContext} from './searchContext';

/** One end of a scoring window. */
interface WindowEnd {
  /** The last aim step that scores as planned. */
  aim: Aim;
  /** The nearest aim beyond it that fails; absent at the edge of the ball or the end of the rail. */
  miss?: DescribedShot;
}

/** The thinner and then the thicker end; for a rail aim, by rising number on the shot's own scale. */
export type ScoringWindow = [WindowEnd, WindowEnd];

/** Limits the search past aims that score by another route. */
const MAX_MISS_STEP_COUNT = 12;

/** The contiguous range of aim steps, around the shot's own, at which its tip and speed score. */
export function findScoringWindow(
  layout: TableLayout,
  scoringShot: ScoringShot,
): ScoringWindow {
  const {aim: ownAim, profile, railScale} = scoringShot;
  const context = createSearchContext(layout, profile);
  const maxCushionCount = scoringShot.cushions.length + EXTRA_CUSHION_COUNT;
  const ownRoute = getCleanRoute(context, scoringShot.shot, maxCushionCount);

  function getNextAim(aim: Aim, turn: -1 | 1): Aim | undefined {
    const nextAim = getAdjacentAim(layout, aim, turn);
    return aim.kind === 'rail' &&
      nextAim?.kind === 'rail' &&
      nextAim.cushion !== aim.cushion
      ? undefined
      : nextAim;
  }

  function scoresAsPlanned(aim: Aim): boolean {
    const shot = getInstructedShot(layout, createInstruction(aim, scoringShot));
    return (
      ownRoute !== NO_ROUTE &&
      context.isPlayable(shot) &&
      hasSameFirstHit(ownRoute, getCleanRoute(context, shot, maxCushionCount))
    );
  }

  function findEnd(turn: -1 | 1): WindowEnd {
    let aim = ownAim;
    let nextAim = getNextAim(aim, turn);
    while (nextAim && scoresAsPlanned(nextAim)) {
      aim = nextAim;
      nextAim = getNextAim(aim, turn);
    }
    for (let count = 0; nextAim && count < MAX_MISS_STEP_COUNT; count++) {
      const miss = describeInstruction(
        layout,
        profile,
        createInstruction(nextAim, scoringShot),
      );
      if (!isScoring(miss)) {
        return {aim, miss: {...miss, railScale}};
      }
      nextAim = getNextAim(nextAim, turn);
    }
    return {aim};
  }

  const [left, right] = [findEnd(1), findEnd(-1)];
  const isLeftFirst =
    ownAim.kind === 'rail'
      ? getAimNumber(
          {...ownAim, points: ownAim.points + getLeftwardSign(ownAim.cushion)},
          railScale!,
        ) < getAimNumber(ownAim, railScale!)
      : scoringShot.side === 'left';
  return isLeftFirst ? [left, right] : [right, left];
}
