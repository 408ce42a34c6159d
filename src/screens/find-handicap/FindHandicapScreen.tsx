import Plus from 'lucide-react-native/icons/plus';
import {ScrollView} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {MAX_SCORE_COUNT} from '@/domain/handicap/gameScore';
import {ExitConfirmation} from '@/features/settings-fields/ExitConfirmation';
import {useTranslation} from '@/i18n/useTranslation';
import {EstimateCard} from './EstimateCard';
import {ScoreRow} from './ScoreRow';
import {styles} from './styles';
import {useFindHandicapViewModel} from './useFindHandicapViewModel';

export function FindHandicapScreen() {
  const t = useTranslation();
  const viewModel = useFindHandicapViewModel();
  const {game, form} = viewModel;
  useTapGuard(form.rows.length);

  return (
    <Screen title={t('settings.menu.findHandicap')}>
      {/* Only the estimate is outside the scroll view, so that a row fits above a small phone's keyboard. */}
      <EstimateCard game={game} estimate={viewModel.estimate} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollArea}
        contentContainerStyle={styles.form}>
        <AppText size="small" color="textSecondary">
          {t(`handicap.explanation.${game}`, {maxCount: MAX_SCORE_COUNT})}
        </AppText>
        {form.rows.map((row, index) => (
          <ScoreRow
            key={row.key}
            game={game}
            rowNumber={index + 1}
            text={row}
            errorFields={row.errorFields}
            onChange={(field, text) => form.changeField(row.key, field, text)}
            onRemove={() => form.removeRow(row.key)}
          />
        ))}
        {form.canAddRow && (
          <Button
            icon={Plus}
            label={t('handicap.addRow')}
            onPress={form.addRow}
          />
        )}
        <Button
          variant="primary"
          label={t('handicap.save')}
          disabled={!viewModel.canSave}
          onPress={viewModel.saveHandicap}
          style={styles.saveButton}
        />
      </ScrollView>
      <ExitConfirmation
        hasUnsavedInput={viewModel.hasUnsavedInput}
        message={t('handicap.discard.message')}
      />
    </Screen>
  );
}
