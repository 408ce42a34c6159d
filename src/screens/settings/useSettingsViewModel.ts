import {Keyboard} from 'react-native';
import {useToast} from '@/components/ui/Toast';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  selectSettings,
  settingsChanged,
  type SettingsChanges,
} from '@/data/settings/settingsSlice';
import {useAppNavigation} from '@/features/navigation/routes';
import {useHandicapDraft} from '@/features/settings-fields/useHandicapDraft';
import {useTranslation} from '@/i18n/useTranslation';

export function useSettingsViewModel() {
  const t = useTranslation();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const handicapDraft = useHandicapDraft(settings.game);

  return {
    settings,
    changeSettings: (changes: SettingsChanges) =>
      dispatch(settingsChanged(changes)),
    openMyTable: () =>
      navigation.navigate('MyTable', {tableSize: settings.tableSize}),
    handicapDraft,
    saveTypedHandicap() {
      const handicap = handicapDraft.saveDraft();
      if (handicap) {
        Keyboard.dismiss();
        showToast(t('handicap.saved', {handicap}));
      }
    },
  };
}
