import {
  startTransition,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type {ShotRating} from '@/engine';
import type {DescribedShot} from '@/engine/skill/describeInstruction';

const DEBOUNCE_MILLISECONDS = 300;

/** It has a rating once it is committed, if it scores. */
export type EditedShot = DescribedShot & {rating?: ShotRating};

/** Holds the shot during an adjustment, so that each step renders only its subscribers. */
export function createDraftStore() {
  let draft: EditedShot | undefined;
  const listeners = new Set<() => void>();
  return {
    getDraft: () => draft,
    setDraft(newDraft: EditedShot | undefined) {
      draft = newDraft;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;

export function useDraft({
  subscribe,
  getDraft,
}: DraftStore): EditedShot | undefined {
  return useSyncExternalStore(subscribe, getDraft);
}

/** The draft as it was when the finger last paused, for views that are too expensive to render at each step. */
export function useDebouncedDraft({
  subscribe,
  getDraft,
}: DraftStore): EditedShot | undefined {
  const [draft, setDraft] = useState<EditedShot>();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe(() => {
      clearTimeout(timeout);
      if (getDraft()) {
        timeout = setTimeout(
          () => startTransition(() => setDraft(getDraft())),
          DEBOUNCE_MILLISECONDS,
        );
      } else {
        setDraft(undefined);
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [subscribe, getDraft]);
  return draft;
}
