import {useCallback, useEffect, useState} from 'react';
import uuid from 'react-native-uuid';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectAttemptGroups} from '@/data/practice/practiceSelectors';
import {
  endSession,
  logAttempt,
  undoAttempt,
} from '@/data/practice/practiceThunks';
import {summarizeRuns} from '@/domain/practice/attempts';
import {useServices} from '@/services/ServicesContext';
import type {RouteParams} from '@/features/navigation/routes';

export function usePracticeViewModel({
  layout,
  origin,
  path,
}: RouteParams['Practice']) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const [sessionId] = useState(() => uuid.v4());
  const groups = useAppSelector(state => selectAttemptGroups(state, sessionId));

  // On unmount, so that End, Back and the back gesture all end the session.
  useEffect(() => () => dispatch(endSession(sessionId)), [dispatch, sessionId]);

  return {
    ...summarizeRuns(groups),
    logOutcome: useCallback(
      (made: boolean) => {
        haptics.triggerHaptic(made ? 'success' : 'warning');
        dispatch(logAttempt({sessionId, layout, origin, path}, made));
      },
      [dispatch, haptics, sessionId, layout, origin, path],
    ),
    undoOutcome: () => dispatch(undoAttempt(sessionId)),
  };
}
