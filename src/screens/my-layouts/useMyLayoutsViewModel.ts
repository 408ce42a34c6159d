import {useCallback, useState} from 'react';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {
  selectAttemptCounts,
  selectSavedLayouts,
} from '@/data/layouts/layoutSelectors';
import {deleteLayout, renameLayout} from '@/data/layouts/layoutThunks';
import {layoutOpened} from '@/data/table/tableSlice';
import {useAppNavigation} from '@/features/navigation/routes';
import {decodeSavedShot} from './decodeSavedShot';

export function useMyLayoutsViewModel() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const savedLayouts = useAppSelector(selectSavedLayouts);
  const attemptCounts = useAppSelector(selectAttemptCounts);
  const [layoutToRename, setLayoutToRename] = useState<SavedLayout | null>(
    null,
  );
  const [layoutToDelete, setLayoutToDelete] = useState<SavedLayout | null>(
    null,
  );

  const openLayout = useCallback(
    (savedLayout: SavedLayout) => {
      const {layout, source, name} = savedLayout;
      const shot = decodeSavedShot(savedLayout);
      if (shot) {
        navigation.navigate('SharedLayout', {layout, shot});
      } else {
        dispatch(layoutOpened({layout, source, name}));
        navigation.popTo('Table');
      }
    },
    [dispatch, navigation],
  );

  return {
    savedLayouts,
    getAttemptCount: ({id}: SavedLayout) => attemptCounts.get(id) ?? 0,
    openLayout,
    openTable: () => navigation.popTo('Table'),
    layoutToRename,
    setLayoutToRename,
    saveName: ({id}: SavedLayout, name: string) =>
      dispatch(renameLayout(id, name)),
    layoutToDelete,
    setLayoutToDelete,
    confirmDeletion({id}: SavedLayout) {
      setLayoutToDelete(null);
      // A store update cannot be a transition, so it follows the frame that closes the sheet.
      requestAnimationFrame(() => setTimeout(() => dispatch(deleteLayout(id))));
    },
  };
}
