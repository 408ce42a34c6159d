import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectSettings, settingsChanged} from '@/data/settings/settingsSlice';
import {selectIsTableCalibrated} from '@/data/table-profiles/tableProfilesSlice';
import {selectDisplayedTable} from '@/data/table/selectDisplayedTable';
import {
  ballMoved,
  ballsReset,
  cueBallSwapped,
  layoutClosed,
  openedLayoutConverted,
  positionsConfirmed,
} from '@/data/table/tableSlice';
import type {PlayerLayout} from '@/domain/layout';
import type {BallId, TableSetup} from '@/engine/table/types';
import {useAppNavigation} from '@/features/navigation/routes';

export type TableViewModel = ReturnType<typeof useTableViewModel>;

export function useTableViewModel() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const table = useAppSelector(selectDisplayedTable);
  const {layout, source, openedLayout} = table;
  const [isResetPending, setIsResetPending] = useState(false);

  return {
    ...table,
    handicap: useAppSelector(selectSettings).handicaps[layout.game],
    isCalibrated: useAppSelector(state =>
      selectIsTableCalibrated(state, layout.tableSize),
    ),
    isResetPending,
    setIsResetPending,
    resetBalls() {
      dispatch(ballsReset(layout));
      setIsResetPending(false);
    },
    changeSetup: (changes: Partial<TableSetup>) =>
      dispatch(
        openedLayout
          ? openedLayoutConverted(changes)
          : settingsChanged(changes),
      ),
    closeLayout: () => dispatch(layoutClosed()),
    swapCueBall: () => dispatch(cueBallSwapped(layout)),
    moveBall: (movedLayout: PlayerLayout, ballId: BallId) =>
      dispatch(ballMoved({layout: movedLayout, ballId})),
    confirmPositions: () => dispatch(positionsConfirmed()),
    openMenu: () => navigation.navigate('Menu'),
    openPhoto: () => navigation.navigate('Photo'),
    openResults: () =>
      navigation.navigate('Results', {layout, origin: {source}}),
  };
}
