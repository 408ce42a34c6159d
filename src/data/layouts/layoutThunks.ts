import type {PlayerLayout, TableSource} from '@/domain/layout';
import type {AppThunk} from '../store';
import {normalizeName} from './layoutName';
import {selectIdenticalLayout} from './layoutSelectors';
import {layoutDeleted, layoutSaved} from './layoutsSlice';
import {createSavedLayout} from './savedLayout';

/** Reuses an identical saved layout, whose name is unchanged without `name` and removed by a blank one. */
export function saveLayout({
  layout,
  source,
  name,
  shareCode,
}: {
  layout: PlayerLayout;
  source: TableSource;
  name?: string;
  shareCode?: string;
}): AppThunk {
  return (dispatch, getState, clock) => {
    const savedLayout =
      selectIdenticalLayout(getState(), layout) ??
      createSavedLayout(layout, source, clock.getNow());
    dispatch(
      layoutSaved({
        ...savedLayout,
        name: normalizeName(name ?? savedLayout.name),
        ...(shareCode && {shareCode}),
      }),
    );
  };
}

/** A blank `name` removes the name. */
export function renameLayout(id: string, name: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      layoutSaved({...getState().layouts[id], name: normalizeName(name)}),
    );
  };
}

/** Removes a layout with its sessions and attempts. */
export function deleteLayout(id: string): AppThunk {
  return (dispatch, getState) => {
    const {sessions, pendingDeletions, storageStatus} = getState();
    const sessionIds = Object.values(sessions)
      .filter(session => session.layoutId === id)
      .map(session => session.id)
      .concat(pendingDeletions[id]?.sessionIds ?? []);
    dispatch(
      layoutDeleted({id, sessionIds, isPending: storageStatus.hasUnreadKeys}),
    );
  };
}

/** Applies the deletions made while a key was unread to the records read since. */
export function resumeLayoutDeletions(): AppThunk {
  return (dispatch, getState) =>
    Object.keys(getState().pendingDeletions).forEach(id =>
      dispatch(deleteLayout(id)),
    );
}
