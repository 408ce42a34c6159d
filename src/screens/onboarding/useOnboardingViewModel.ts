import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  settingsChanged,
  type SettingsChanges,
} from '@/data/settings/settingsSlice';
import {selectTableLayout} from '@/data/table/selectTableLayout';
import {useHandicapDraft} from '@/features/settings-fields/useHandicapDraft';

export const ONBOARDING_STEPS = [
  'game',
  'tableSize',
  'handicap',
  'balls',
] as const;

export function useOnboardingViewModel() {
  const dispatch = useAppDispatch();
  const layout = useAppSelector(selectTableLayout);
  const emptyLayout = useMemo(() => ({...layout, balls: []}), [layout]);
  const [stepIndex, setStepIndex] = useState(0);
  const handicapDraft = useHandicapDraft(layout.game);
  const step = ONBOARDING_STEPS[stepIndex];

  const showPreviousStep = useCallback(() => {
    setStepIndex(Math.max(stepIndex - 1, 0));
    return stepIndex > 0;
  }, [stepIndex]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        showPreviousStep,
      );
      return () => subscription.remove();
    }, [showPreviousStep]),
  );

  function showNextStep() {
    if (step === 'balls') {
      // The initial table state has its balls on the starting spots.
      dispatch(settingsChanged({onboarded: true}));
    } else if (step !== 'handicap' || handicapDraft.saveDraft()) {
      setStepIndex(stepIndex + 1);
    }
  }

  return {
    step,
    stepIndex,
    emptyLayout,
    canContinue: step !== 'handicap' || handicapDraft.handicap !== null,
    handicapDraft,
    changeSettings: (changes: SettingsChanges) =>
      dispatch(settingsChanged(changes)),
    showPreviousStep,
    showNextStep,
  };
}
