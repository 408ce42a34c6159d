import Plus from 'lucide-react-native/icons/plus';
import {ScrollView} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import {Screen} from '@/components/ui/Screen';
import {MAX_SCORE_COUNT} from '@/domain/handicap/gameScore';
import {useTranslation} from '@/i18n/useTranslation';
import {EstimateCard} from './EstimateCard';
import {ScoreRow} from './ScoreRow';
import {styles} from './styles';
import {useFindHandicapViewModel} from './useFindHandicapViewModel';

export function FindHandicapScreen() {
  const t = useTranslation();
  const viewModel = useFindHandicapViewModel();
  const {game, form} = viewModel;

  return (
    <Screen title={t('settings.menu.findHandicap')}>
      {/* Only the estimate is fixed, which leaves a small phone room for a row above its keyboard. */}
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
      {viewModel.isExitPending && (
        <ConfirmSheet
          title={t('handicap.discard.title')}
          message={t('handicap.discard.message')}
          confirmLabel={t('handicap.discard.confirm')}
          onConfirm={viewModel.confirmExit}
          onCancel={viewModel.cancelExit}
        />
      )}
    </Screen>
  );
}
