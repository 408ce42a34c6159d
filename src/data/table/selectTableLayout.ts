import {createSelector} from '@reduxjs/toolkit';
import {convertLayout} from '@/domain/placement/convertLayout';
import type {RootState} from '../store';

/** The user's own table, converted to the game and size of the settings without modifying the stored layout. */
export const selectTableLayout = createSelector(
  [
    (state: RootState) => state.table.layout,
    (state: RootState) => state.settings.game,
    (state: RootState) => state.settings.tableSize,
  ],
  (layout, game, tableSize) => convertLayout(layout, {game, tableSize}),
);
