import {useEffect, useState} from 'react';
import uuid from 'react-native-uuid';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  selectAttemptGroups,
  selectDrillProgress,
} from '@/data/practice/practiceSelectors';
import {
  endSession,
  logAttempt,
  undoAttempt,
} from '@/data/practice/practiceThunks';
import {summarizeRuns} from '@/domain/practice/attempts';
import {useServices} from '@/services/ServicesContext';
import type {RouteParams} from '../routes';

/** The second tap of a double tap on "Practice this path" would land on Made or Missed. */
const OPENING_DELAY_MILLISECONDS = 400;

export function usePracticeViewModel({
  layout,
  origin,
  path,
}: RouteParams['Practice']) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const [sessionId] = useState(() => uuid.v4());
  const [isOpening, setIsOpening] = useState(true);
  const groups = useAppSelector(state => selectAttemptGroups(state, sessionId));
  const drillStars = useAppSelector(state =>
    origin.source === 'drill'
      ? (selectDrillProgress(state)[origin.problemId]?.stars ?? 0)
      : null,
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => setIsOpening(false),
      OPENING_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, []);

  // On unmount, so that End, Back and the back gesture all end the session.
  useEffect(() => () => dispatch(endSession(sessionId)), [dispatch, sessionId]);

  return {
    ...summarizeRuns(groups),
    drillStars,
    isOpening,
    logOutcome(made: boolean) {
      haptics.triggerHaptic(made ? 'success' : 'warning');
      dispatch(
        logAttempt({sessionId, layout, origin, pathType: path.type}, made),
      );
    },
    undoOutcome: () => dispatch(undoAttempt(sessionId)),
  };
}
