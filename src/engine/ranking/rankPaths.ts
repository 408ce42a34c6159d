import type {ScoringShot} from '../skill/describeInstruction';
import {isOrderExplained, type RowFacts} from './reasons';
import {areVariants, type DrawnShot} from './variants';

/** One route's advice, before it is ranked. */
export type RatedPath = ScoringShot &
  RowFacts & {
    /** Identifies the route within an analysis. */
    routeKey: string;
    /** Whether it has had its full search and estimate. Until then its rating is not to be shown. */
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
  /** Whether its variants fold under it even when they are better. */
  isPinned: boolean;
}

/** A distinct path, and those that repeat it. */
export interface RouteGroup<Entry> {
  main: Entry;
  variants: Entry[];
}

function compareScores(first: RouteEntry, second: RouteEntry): number {
  return (
    second.score - first.score ||
    (first.shot.routeKey < second.shot.routeKey ? -1 : 1)
  );
}

/** Of two variants, the one with an extra cushion stands for both only when it is this much better. */
const EXTRA_CUSHION_MARGIN = 0.04;

function getPrecedence({score, shot}: RouteEntry): number {
  return score - EXTRA_CUSHION_MARGIN * Math.abs(score) * shot.contacts.length;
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
  const remaining = [...groups];
  const paths: Path[] = [];
  const variants: Path[] = [];
  const canLead = (path: RowFacts) =>
    remaining.every(({main}) => isOrderExplained(path, main.shot));

  while (remaining.length > 0) {
    const rank = paths.length + 1;
    const {rating} = remaining[0].main.shot;
    const explainedIndex = remaining.findIndex(({main}) => canLead(main.shot));
    const needsNote =
      rank === 1 &&
      explainedIndex > 0 &&
      canLead({rating, nextShotNote: 'better'});
    const [group] = remaining.splice(needsNote ? 0 : explainedIndex, 1);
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
