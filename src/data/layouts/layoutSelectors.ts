import {createSelector} from '@reduxjs/toolkit';
import type {PlayerLayout} from '@/domain/layout';
import {selectPlayedSessions} from '../practice/practiceSelectors';
import type {RootState} from '../store';
import {roundLayout} from './savedLayout';

const selectLayouts = (state: RootState) => state.layouts;

function isSameLayout(first: PlayerLayout, second: PlayerLayout): boolean {
  return (
    first.game === second.game &&
    first.tableSize === second.tableSize &&
    first.cueColor === second.cueColor &&
    first.balls.every(({id, x, y}) =>
      second.balls.some(ball => ball.x === x && ball.y === y && ball.id === id),
    )
  );
}

/** The saved layout with the same game, size, cue ball and positions as the given one. */
export const selectIdenticalLayout = createSelector(
  [selectLayouts, (_: RootState, layout: PlayerLayout) => layout],
  (layouts, layout) => {
    const roundedLayout = roundLayout(layout);
    return Object.values(layouts).find(saved =>
      isSameLayout(saved.layout, roundedLayout),
    );
  },
);

/** The last one saved comes first. */
export const selectSavedLayouts = createSelector([selectLayouts], layouts =>
  Object.values(layouts).reverse(),
);

/** By layout id. */
export const selectAttemptCounts = createSelector(
  [selectPlayedSessions],
  sessions => {
    const counts = new Map<string, number>();
    for (const {layoutId, groups} of sessions) {
      for (const {outcomes} of groups) {
        counts.set(layoutId, (counts.get(layoutId) ?? 0) + outcomes.length);
      }
    }
    return counts;
  },
);
