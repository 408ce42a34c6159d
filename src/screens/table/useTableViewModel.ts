import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectTableLayout} from '@/data/table/selectTableLayout';
import {
  ballMoved,
  layoutOpened,
  positionsConfirmed,
  selectTable,
} from '@/data/table/tableSlice';
import type {PlayerLayout} from '@/domain/layout';
import {getStartingBalls} from '@/engine/table/startingSpots';
import type {BallId} from '@/engine/table/types';
import {useAppNavigation} from '@/features/navigation/routes';

export function useTableViewModel() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const layout = useAppSelector(selectTableLayout);
  const {source, unconfirmedBallIds} = useAppSelector(selectTable);
  const [isResetPending, setIsResetPending] = useState(false);

  function resetBalls() {
    const balls = getStartingBalls(layout.game, layout.tableSize);
    dispatch(layoutOpened({layout: {...layout, balls}, source: 'manual'}));
    setIsResetPending(false);
  }

  return {
    layout,
    source,
    unconfirmedBallIds: unconfirmedBallIds.filter(ballId =>
      layout.balls.some(({id}) => id === ballId),
    ),
    isResetPending,
    setIsResetPending,
    resetBalls,
    moveBall: (movedLayout: PlayerLayout, ballId: BallId) =>
      dispatch(ballMoved({layout: movedLayout, ballId})),
    confirmPositions: () => dispatch(positionsConfirmed()),
    openMenu: () => navigation.navigate('Menu'),
    openPhoto: () => navigation.navigate('Photo'),
    openResults: () =>
      navigation.navigate('Results', {layout, origin: {source}}),
  };
}
