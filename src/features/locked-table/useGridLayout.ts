import {useMemo} from 'react';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {createGridLayout, type GridPoint} from '@/domain/grid';
import type {PlayerLayout} from '@/domain/layout';
import type {Game} from '@/engine/table/types';

/** `points` on the user's table size. The cue ball is white, so that every user sees the same picture. */
export function useGridLayout(points: GridPoint[], game: Game): PlayerLayout {
  const {tableSize} = useAppSelector(selectSettings);
  return useMemo(
    () => ({...createGridLayout(points, game, tableSize), cueColor: 'white'}),
    [points, game, tableSize],
  );
}
