import {
  rateShot,
  TOP_PATH_COUNT,
  type Path,
  type PlayerRequest,
} from '@/engine';

/** Rates the instruction of a path that a stopped analysis left unrefined. */
export function ratePath(request: PlayerRequest, path: Path): Path {
  return path.isRefined
    ? path
    : {
        ...path,
        rating: rateShot(request, path),
        nextShotNote: undefined,
        isRefined: true,
      };
}

/** If any top path of a stopped analysis is unrefined, rates it and sorts the top paths by success. */
export function rateTopPaths(request: PlayerRequest, paths: Path[]): Path[] {
  const topPaths = paths
    .filter(path => !path.variantOfRank)
    .slice(0, TOP_PATH_COUNT);
  if (topPaths.every(path => path.isRefined)) {
    return paths;
  }
  return topPaths
    .map(path => ratePath(request, path))
    .sort((first, second) => second.rating.successEst - first.rating.successEst)
    .concat(paths.filter(path => !topPaths.includes(path)));
}
