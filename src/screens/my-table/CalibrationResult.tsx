import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import {Screen} from '@/components/ui/Screen';
import {useAnnouncement} from '@/components/ui/useAnnouncement';
import {useGoBack} from '@/components/ui/useGoBack';
import {useAppDispatch} from '@/data/hooks';
import {tableProfileReset} from '@/data/table-profiles/tableProfilesSlice';
import {compareWithStandardTable} from '@/engine/calibration/compareTables';
import {
  createCalibratedProfile,
  type TableFactors,
} from '@/engine/calibration/tableFactors';
import type {TableSetup} from '@/engine/table/types';
import {useTableStatusText} from '@/features/table-notice/useTableStatusText';
import {useTranslation} from '@/i18n/useTranslation';
import {describeComparison} from './describeComparison';
import {ReferenceLines} from './ReferenceLines';
import {useStyles} from './styles';

interface CalibrationResultProps {
  setup: TableSetup;
  factors: TableFactors;
  onRedo: () => void;
}

export function CalibrationResult({
  setup,
  factors,
  onRedo,
}: CalibrationResultProps) {
  const t = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const statusText = useTableStatusText(setup.tableSize);
  const [isResetPending, setIsResetPending] = useState(false);
  const profile = createCalibratedProfile(setup, factors);
  const sentences = describeComparison(
    t,
    compareWithStandardTable(setup, profile),
  );
  useAnnouncement(sentences.join('. '));

  return (
    <Screen
      title={t('myTable.title')}
      scrollable
      footer={
        <>
          <View style={styles.actions}>
            <Button
              label={t('myTable.reset')}
              onPress={() => setIsResetPending(true)}
              style={styles.secondaryAction}
            />
            <Button
              label={t('myTable.redo')}
              onPress={onRedo}
              style={styles.fill}
            />
          </View>
          <Button variant="primary" label={t('common.done')} onPress={goBack} />
        </>
      }>
      <AppText size="small" color="textSecondary" centered>
        {statusText}
      </AppText>
      <Card testID="table-comparison" style={styles.textCard}>
        <AppText size="small" color="textSecondary">
          {t('myTable.result.title')}
        </AppText>
        {sentences.map(sentence => (
          <AppText key={sentence} bold>
            {sentence}
          </AppText>
        ))}
      </Card>
      <ReferenceLines setup={setup} profile={profile} />
      {isResetPending && (
        <ConfirmSheet
          title={t('myTable.resetTitle')}
          message={t('myTable.resetMessage')}
          confirmLabel={t('myTable.reset')}
          onConfirm={() => dispatch(tableProfileReset(setup.tableSize))}
          onCancel={() => setIsResetPending(false)}
        />
      )}
    </Screen>
  );
}
