import {createAction} from '@reduxjs/toolkit';
import type {AttemptGroup} from '@/domain/practice/attempts';
import type {SavedLayout} from '../layouts/layoutRecords';
import type {PracticeSession} from './practiceRecords';

/** The changes that an attempt makes outside its session, which Undo reverts. */
export interface AttemptEffects {
  savedLayout?: SavedLayout;
  practiceDate?: string;
  dailyDate?: string;
  drill?: {problemId: string; bestRun: number; previousBestRun: number};
}

/** `session` and `groups` are the values after the change. */
interface SessionChange {
  session: PracticeSession;
  groups: AttemptGroup[];
  effects: AttemptEffects;
}

// Each is one action for all the slices that it changes, which makes it one atomic write.
export const attemptLogged = createAction<SessionChange>(
  'practice/attemptLogged',
);
export const attemptUndone = createAction<SessionChange>(
  'practice/attemptUndone',
);
