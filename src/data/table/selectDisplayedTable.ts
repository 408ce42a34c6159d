import {createSelector} from '@reduxjs/toolkit';
import {selectTableLayout} from './selectTableLayout';
import {tableSlice, type TableState} from './tableSlice';

/** The table state with the layout that Table displays: the opened one, or else the user's own. */
export const selectDisplayedTable = createSelector(
  [tableSlice.selectSlice, selectTableLayout],
  (table, ownLayout): TableState => {
    if (!table.openedLayout) {
      const unconfirmedBallIds = table.unconfirmedBallIds.filter(ballId =>
        ownLayout.balls.some(({id}) => id === ballId),
      );
      return {...table, layout: ownLayout, unconfirmedBallIds};
    }
    const {layout, source, editedLayout} = table.openedLayout;
    return {
      ...table,
      layout: editedLayout ?? layout,
      source: editedLayout ? 'manual' : source,
      unconfirmedBallIds: [],
    };
  },
);
