import type {Path} from '@/engine';
import type {ShotPattern} from '@/engine/notation/types';
import type {BallId, Game} from '@/engine/table/types';
import {getGroupPaths, type PathGroup} from './pathGroups';

export interface PathAttributes {
  firstBallId: BallId;
  /** Clamped to `MAX_CUSHION_COUNT`. */
  cushionCount: number;
  shotPattern: ShotPattern;
}

export type PathFilter = Partial<PathAttributes>;

export const FILTER_FIELDS = [
  'firstBallId',
  'cushionCount',
  'shotPattern',
] as const;

/** Matches that count or more. In 4-Ball it is the three-cushion finish. */
export const MAX_CUSHION_COUNT: Record<Game, number> = {
  '3cushion': 6,
  '4ball': 3,
};

function getAttributes(game: Game, path: Path): PathAttributes {
  return {
    firstBallId: path.firstBallId,
    cushionCount: Math.min(path.cushions.length, MAX_CUSHION_COUNT[game]),
    shotPattern: path.shotPattern,
  };
}

export function isFilterActive(filter: PathFilter): boolean {
  return FILTER_FIELDS.some(field => filter[field] !== undefined);
}

/** Keeps the paths that match. A matching variant replaces a distinct path that does not match. */
export function filterGroups(
  game: Game,
  groups: readonly PathGroup[],
  filter: PathFilter,
): PathGroup[] {
  const isMatch = (path: Path) => {
    const attributes = getAttributes(game, path);
    return FILTER_FIELDS.every(
      field => (filter[field] ?? attributes[field]) === attributes[field],
    );
  };
  return groups.flatMap(group => {
    const [path, ...variants] = getGroupPaths(group).filter(isMatch);
    return path ? {...group, path, variants} : [];
  });
}

/** One single-field filter for each value of `field` in `groups`: counts ascending, otherwise by rank. */
export function getFilterOptions(
  game: Game,
  groups: readonly PathGroup[],
  field: keyof PathAttributes,
): PathFilter[] {
  const values = new Set(
    groups.flatMap(getGroupPaths).map(path => getAttributes(game, path)[field]),
  );
  return [...values]
    .map((value): PathFilter => ({[field]: value}))
    .sort(
      (first, second) => (first.cushionCount ?? 0) - (second.cushionCount ?? 0),
    );
}
