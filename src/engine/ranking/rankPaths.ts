import type {ScoringShot} from '../skill/describeInstruction';
import {isOrderExplained, type RowRating} from './reasons';
import {areVariants, type DrawnShot} from './variants';

/** One route's advice, before it is ranked. */
export type RatedPath = ScoringShot &
  RowRating & {
    /** Identifies the route within an analysis. */
    routeKey: string;
    /** Whether its full search and estimate have run. Until then its rating is provisional. */
    isRefined: boolean;
  };

export type Path = RatedPath & {
  /** From 1. */
  rank: number;
  /** The rank of the path that this one repeats. */
  variantOfRank?: number;
};

export interface RouteEntry extends DrawnShot {
  shot: RatedPath;
  score: number;
  /** Whether it represents its variants even when they have higher scores. */
  isPinned: boolean;
}

/** A distinct path, and those that repeat it. */
export interface RouteGroup<Entry> {
  main: Entry;
  variants: Entry[];
}

/** Of two nearly equal paths the shorter leads. The explanation rule bounds the effect to 3 points. */
const SCORE_FRACTION_PER_METER = 0.01;

function getOrderValue({score, length}: RouteEntry): number {
  return score - (SCORE_FRACTION_PER_METER * Math.abs(score) * length) / 1000;
}

function compareScores(first: RouteEntry, second: RouteEntry): number {
  return (
    getOrderValue(second) - getOrderValue(first) ||
    (first.shot.routeKey < second.shot.routeKey ? -1 : 1)
  );
}

/** Of two variants, the one with an extra cushion represents both only when its score is higher by this fraction. */
const EXTRA_CUSHION_SCORE_FRACTION = 0.04;

function getPrecedence({score, shot}: RouteEntry): number {
  return (
    score -
    EXTRA_CUSHION_SCORE_FRACTION * Math.abs(score) * shot.contacts.length
  );
}

/** The best `maxCount` groups, by score. */
export function groupVariants<Entry extends RouteEntry>(
  entries: readonly Entry[],
  maxCount = Infinity,
): RouteGroup<Entry>[] {
  const groups: RouteGroup<Entry>[] = [];
  const sortedEntries = [...entries].sort(
    (first, second) =>
      Number(second.isPinned) - Number(first.isPinned) ||
      getPrecedence(second) - getPrecedence(first) ||
      compareScores(first, second),
  );
  const groupLimit = maxCount + Number(sortedEntries[0]?.isPinned ?? false);
  for (const entry of sortedEntries) {
    const group = groups.find(({main}) => areVariants(main, entry));
    if (group) {
      group.variants.push(entry);
    } else if (groups.push({main: entry, variants: []}) >= groupLimit) {
      break;
    }
  }
  return groups.sort((first, second) => compareScores(first.main, second.main));
}

/**
 * Distinct paths by score, then their variants. A path is placed above a likelier one only when
 * their rows show the reason.
 */
export function rankPaths(groups: readonly RouteGroup<RouteEntry>[]): Path[] {
  const remainingGroups = [...groups];
  const paths: Path[] = [];
  const variants: Path[] = [];
  const canRankNext = (path: RowRating) =>
    remainingGroups.every(({main}) => isOrderExplained(path, main.shot));

  while (remainingGroups.length > 0) {
    const rank = paths.length + 1;
    const {rating} = remainingGroups[0].main.shot;
    const explainedIndex = remainingGroups.findIndex(({main}) =>
      canRankNext(main.shot),
    );
    const needsNote =
      rank === 1 &&
      explainedIndex > 0 &&
      canRankNext({rating, nextShotNote: 'better'});
    const [group] = remainingGroups.splice(needsNote ? 0 : explainedIndex, 1);
    paths.push({
      ...group.main.shot,
      rank,
      ...(needsNote && {nextShotNote: 'better'}),
    });
    group.variants.forEach(({shot}) =>
      variants.push({
        ...shot,
        rank: groups.length + variants.length + 1,
        variantOfRank: rank,
      }),
    );
  }
  return [...paths, ...variants];
}
