import {isSeedPath, TOP_PATH_COUNT, type Path, type Safety} from '@/engine';
import type {Game} from '@/engine/table/types';
import {filterGroups, isFilterActive, type PathFilter} from './pathFilter';
import {getGroupPaths, type PathGroup} from './pathGroups';

export const ROWS_PER_PAGE = 10;

export type RowShot = Path | Safety;

/** Identifies a row while the analysis replaces its path. */
export function getRowKey(rowShot: RowShot): string {
  return 'routeKey' in rowShot ? rowShot.routeKey : 'safety';
}

export interface ListOptions {
  filter: PathFilter;
  rowCount: number;
  /** The `routeKey` of each path whose variants are shown. */
  expandedKeys: string[];
}

export const INITIAL_LIST_OPTIONS: ListOptions = {
  filter: {},
  rowCount: TOP_PATH_COUNT,
  expandedKeys: [],
};

/** The rows that `options` select. Without a filter, the seed's group precedes the ranked ones. */
export function createPathList(
  game: Game,
  groups: readonly PathGroup[],
  {filter, rowCount, expandedKeys}: ListOptions,
) {
  const matchingGroups = filterGroups(game, groups, filter);
  const pinnedGroups = isFilterActive(filter)
    ? []
    : matchingGroups.filter(({path}) => isSeedPath(path));
  const isRanked = (group: PathGroup) => !pinnedGroups.includes(group);
  const rankedGroups = matchingGroups.slice(0, rowCount).filter(isRanked);
  return {
    pinnedGroups,
    rankedGroups,
    nextPageSize: matchingGroups
      .slice(rowCount, rowCount + ROWS_PER_PAGE)
      .filter(isRanked).length,
    /** In the order of their rows. */
    visiblePaths: [...pinnedGroups, ...rankedGroups].flatMap((group): Path[] =>
      expandedKeys.includes(group.path.routeKey)
        ? getGroupPaths(group)
        : [group.path],
    ),
  };
}
