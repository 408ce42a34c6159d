import Languages from 'lucide-react-native/icons/languages';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  HIGH_CONTRAST_MODES,
  selectSettings,
  settingsChanged,
} from '@/data/settings/settingsSlice';
import {useTranslation} from '@/i18n/useTranslation';
import {HandicapField} from '@/features/settings-fields/HandicapField';
import {
  GameField,
  TableSizeField,
} from '@/features/settings-fields/settingFields';
import {useOpenDeviceSettings} from '@/features/external-links/useOpenDeviceSettings';

export function SettingsScreen() {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const openDeviceSettings = useOpenDeviceSettings();
  return (
    <Screen title={t('settings.menu.settings')} scrollable>
      <Section title={t('settings.game')}>
        <GameField />
      </Section>
      <Section title={t('settings.handicap')}>
        <HandicapField />
      </Section>
      <Section title={t('settings.tableSize')}>
        <TableSizeField />
      </Section>
      <Section title={t('settings.highContrast')}>
        <SegmentedControl
          label={t('settings.highContrast')}
          options={HIGH_CONTRAST_MODES.map(value => ({
            value,
            label: t(`settings.contrastMode.${value}`),
          }))}
          value={settings.highContrast}
          onChange={highContrast => dispatch(settingsChanged({highContrast}))}
        />
      </Section>
      <Section title={t('settings.language')}>
        <AppText size="small" color="textSecondary">
          {t('settings.languageNote')}
        </AppText>
        <Button
          icon={Languages}
          label={t('common.openDeviceSettings')}
          onPress={openDeviceSettings}
        />
      </Section>
    </Screen>
  );
}
