import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from '@/components/ui/Toast';
import {selectHandicapGames} from '@/data/handicap/handicapGamesSlice';
import {saveHandicapGames} from '@/data/handicap/saveHandicapGames';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {estimateHandicap} from '@/domain/handicap/estimateHandicap';
import {useTranslation} from '@/i18n/useTranslation';
import {useAppNavigation} from '@/features/navigation/routes';
import type {FindHandicapRouteParams} from '@/features/settings-fields/findHandicapRoute';
import {useScoreRows} from './useScoreRows';

export function useFindHandicapViewModel() {
  const t = useTranslation();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const {game} =
    useRoute<RouteProp<FindHandicapRouteParams>>().params ?? settings;
  const form = useScoreRows(
    useAppSelector(state => selectHandicapGames(state, game)),
  );
  const [isSaved, setIsSaved] = useState(false);

  const hasScores = form.scores.length > 0;
  const hasVisibleErrors = form.rows.some(row => row.errorFields.length > 0);
  const estimate =
    hasScores && !hasVisibleErrors
      ? estimateHandicap(game, form.scores)
      : undefined;
  const hasInput = hasScores || !form.isValid;

  // An effect, so that `hasUnsavedInput` is false by the time of the navigation.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveHandicap() {
    if (!estimate || !form.isValid) {
      form.showAllErrors();
      showToast(t('handicap.fixErrors'));
      return;
    }
    dispatch(saveHandicapGames(game, form.scores));
    showToast(t('handicap.saved', {handicap: estimate.handicap}));
    setIsSaved(true);
  }

  return {
    game,
    form,
    estimate,
    canSave: hasInput,
    saveHandicap,
    hasUnsavedInput: form.isEdited && hasInput && !isSaved,
  };
}
