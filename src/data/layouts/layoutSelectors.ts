import {createSelector} from '@reduxjs/toolkit';
import type {PlayerLayout} from '@/domain/layout';
import {listRecords} from '../storage/recordsById';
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
    return listRecords(layouts).find(savedLayout =>
      isSameLayout(savedLayout.layout, roundedLayout),
    );
  },
);

/** In reverse order of creation. */
export const selectSavedLayouts = createSelector([selectLayouts], layouts =>
  [...listRecords(layouts)].reverse(),
);

/** By layout id. */
export const selectAttemptCounts = createSelector(
  [(state: RootState) => state.sessions, (state: RootState) => state.attempts],
  (sessions, attempts) => {
    const counts = new Map<string, number>();
    listRecords(sessions).forEach(({id, layoutId}) =>
      attempts[id]?.groups.forEach(({outcomes}) =>
        counts.set(layoutId, (counts.get(layoutId) ?? 0) + outcomes.length),
      ),
    );
    return counts;
  },
);
