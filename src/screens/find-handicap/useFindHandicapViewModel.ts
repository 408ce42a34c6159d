import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from '@/components/ui/Toast';
import {selectHandicapGames} from '@/data/handicap/handicapGamesSlice';
import {saveHandicapGames} from '@/data/handicap/saveHandicapGames';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {estimateHandicap} from '@/domain/handicap/estimateHandicap';
import {useTranslation} from '@/i18n/useTranslation';
import {useAppNavigation} from '@/features/navigation/routes';
import {useScoreRows} from './useScoreRows';

export function useFindHandicapViewModel() {
  const t = useTranslation();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {game} = useAppSelector(selectSettings);
  const form = useScoreRows(
    useAppSelector(state => selectHandicapGames(state, game)),
  );
  const [isSaved, setIsSaved] = useState(false);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);

  const hasScores = form.scores.length > 0;
  const hasVisibleErrors = form.rows.some(row => row.errorFields.length > 0);
  const estimate =
    hasScores && !hasVisibleErrors
      ? estimateHandicap(game, form.scores)
      : undefined;
  const hasInput = hasScores || !form.isValid;

  usePreventRemove(form.isEdited && hasInput && !isSaved, ({data}) =>
    setPendingExit(data.action),
  );

  // An effect, so that the screen leaves only after it has stopped preventing that.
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
    isExitPending: pendingExit !== null,
    cancelExit: () => setPendingExit(null),
    confirmExit() {
      setPendingExit(null);
      if (pendingExit) {
        navigation.dispatch(pendingExit);
      }
    },
  };
}
