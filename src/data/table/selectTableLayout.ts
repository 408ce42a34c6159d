import {createSelector} from '@reduxjs/toolkit';
import {convertLayout} from '@/domain/placement/convertLayout';
import type {RootState} from '../store';

/** The table in progress, in the current game and size. Switching back and forth loses no precision. */
export const selectTableLayout = createSelector(
  [
    (state: RootState) => state.table.layout,
    (state: RootState) => state.settings.game,
    (state: RootState) => state.settings.tableSize,
  ],
  (layout, game, tableSize) => convertLayout(layout, game, tableSize),
);
