import {LONG_SHOT_SUCCESS, TOP_PATH_COUNT, type Path} from '@/engine';

/** A distinct path and the paths that repeat it. All have the group's position as their rank. */
export interface PathGroup {
  path: Path;
  variants: Path[];
  /** False in the tail of the list, where every path is a long shot. */
  isPlayable: boolean;
}

function isLikely({rating}: Path): boolean {
  return rating.successEst >= LONG_SHOT_SUCCESS;
}

/** Keeps the order of `paths`, except that the long shots below the top paths come last. */
export function groupPaths(paths: readonly Path[]): PathGroup[] {
  const distinctPaths = paths.filter(path => !path.variantOfRank);
  const isLeading = (path: Path) =>
    path.rank <= TOP_PATH_COUNT || isLikely(path);
  const orderedPaths = [
    ...distinctPaths.filter(isLeading),
    ...distinctPaths.filter(path => !isLeading(path)),
  ];
  const lastLikelyIndex = orderedPaths.map(isLikely).lastIndexOf(true);
  return orderedPaths.map((path, index) => {
    const rank = index + 1;
    return {
      path: {...path, rank},
      variants: paths
        .filter(({variantOfRank}) => variantOfRank === path.rank)
        .map(variant => ({...variant, rank, variantOfRank: rank})),
      isPlayable: index <= lastLikelyIndex,
    };
  });
}

export function getGroupPaths({path, variants}: PathGroup): Path[] {
  return [path, ...variants];
}
