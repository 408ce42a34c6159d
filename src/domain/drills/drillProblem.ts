import type {ShotNotation, ShotPattern} from '@/engine/notation/types';
import type {Game} from '@/engine/table/types';
import type {GridPoint} from '../grid';

export const DRILL_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type DrillLevel = (typeof DRILL_LEVELS)[number];

/** The patterns left out lead the ranking too seldom to make a reliable problem. */
export type DrillPattern = Exclude<
  ShotPattern,
  'safety' | 'curveBack' | 'crossTable' | 'doubleRail'
>;

export interface DrillProblem {
  /** Stars are stored under it, so it never changes. */
  id: string;
  game: Game;
  level: DrillLevel;
  /** 1 to 20 within the level. */
  index: number;
  shotPattern: DrillPattern;
  isTwiceAround: boolean;
  /** Of the taught path at the game's default handicap, averaged over the table sizes. */
  successEst: number;
  points: GridPoint[];
}

type PatternName = Pick<ShotNotation, 'shotPattern' | 'isTwiceAround'>;

/** Whether two problems or paths have the same title. */
export function hasSamePattern(
  first: PatternName,
  second: PatternName,
): boolean {
  return (
    first.shotPattern === second.shotPattern &&
    first.isTwiceAround === second.isTwiceAround
  );
}
