import type {AimFields} from '@/engine/notation/instruction';
import type {RouteName, ShotPattern} from '@/engine/notation/types';
import type {Game, TableSize} from '@/engine/table/types';
import type {GridPoint} from '../grid';

export const DRILL_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type DrillLevel = (typeof DRILL_LEVELS)[number];

/** The patterns that have a lesson. */
export type DrillPattern = Exclude<
  ShotPattern,
  | 'curveBack'
  | 'crossTable'
  | 'doubleRail'
  | `${'four' | 'five' | 'six' | 'multi' | 'double'}RailBank`
>;

export type StoredInstruction = [
  ...aim: AimFields,
  tipX: number,
  tipY: number,
  speed: number,
];

export interface DrillProblem {
  /** Stars are stored under it, so it never changes. */
  id: string;
  game: Game;
  level: DrillLevel;
  /** 1 to 20 within the level. */
  index: number;
  shotPattern: DrillPattern;
  isTwiceAround: boolean;
  points: GridPoint[];
  /** The taught shot on each standard table. */
  instructions: Record<TableSize, StoredInstruction>;
}

export type PatternName = Pick<RouteName, 'shotPattern' | 'isTwiceAround'>;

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
