import Languages from 'lucide-react-native/icons/languages';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {HIGH_CONTRAST_MODES} from '@/data/settings/settingsSlice';
import {useTranslation} from '@/i18n/useTranslation';
import {ExitConfirmation} from '@/features/settings-fields/ExitConfirmation';
import {HandicapField} from '@/features/settings-fields/HandicapField';
import {
  GameField,
  TableSizeField,
} from '@/features/settings-fields/settingFields';
import {useOpenDeviceSettings} from '@/features/external-links/useOpenDeviceSettings';
import {useTableStatusText} from '@/features/table-notice/useTableStatusText';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScreen() {
  const t = useTranslation();
  const {
    settings,
    changeSettings,
    handicapDraft,
    saveTypedHandicap,
    openMyTable,
  } = useSettingsViewModel();
  const openDeviceSettings = useOpenDeviceSettings();
  const tableStatusText = useTableStatusText(settings.tableSize);
  useTapGuard(handicapDraft.hasUnsavedHandicap);
  return (
    <Screen title={t('settings.menu.settings')} scrollable>
      <Section title={t('settings.game')}>
        <GameField setup={settings} onChange={changeSettings} />
      </Section>
      <Section title={t('settings.handicap')}>
        <HandicapField
          draft={handicapDraft}
          onSubmit={saveTypedHandicap}
          onStep={handicapDraft.saveHandicap}>
          {handicapDraft.hasUnsavedHandicap && (
            <Button
              variant="primary"
              label={t('common.save')}
              onPress={saveTypedHandicap}
            />
          )}
        </HandicapField>
      </Section>
      <Section title={t('settings.tableSize')}>
        <TableSizeField setup={settings} onChange={changeSettings} />
        <ListRow
          title={t('myTable.title')}
          description={tableStatusText}
          onPress={openMyTable}
        />
      </Section>
      <Section title={t('settings.highContrast')}>
        <SegmentedControl
          label={t('settings.highContrast')}
          options={HIGH_CONTRAST_MODES.map(value => ({
            value,
            label: t(`settings.contrastMode.${value}`),
          }))}
          value={settings.highContrast}
          onChange={highContrast => changeSettings({highContrast})}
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
      <ExitConfirmation
        hasUnsavedInput={handicapDraft.hasUnsavedHandicap}
        message={t('settings.unsavedHandicap', {
          handicap: handicapDraft.savedHandicap,
        })}
      />
    </Screen>
  );
}
