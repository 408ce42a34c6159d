import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {useAnnouncement} from '@/components/ui/useAnnouncement';
import {useGoBack} from '@/components/ui/useGoBack';
import {useTapGuard} from '@/components/ui/useTapGuard';
import type {TableSetup} from '@/engine/table/types';
import {ExitConfirmation} from '@/features/settings-fields/ExitConfirmation';
import {useTranslation} from '@/i18n/useTranslation';
import {MarkerTable} from './MarkerTable';
import {useStyles} from './styles';
import {TestShotAdvice} from './TestShotAdvice';
import {useCalibrationViewModel} from './useCalibrationViewModel';

interface CalibrationProps {
  setup: TableSetup;
  onEnd: () => void;
}

/** The steps of a calibration: each test shot is shown, then marked. */
export function Calibration({setup, onEnd}: CalibrationProps) {
  const t = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const viewModel = useCalibrationViewModel(setup, onEnd);
  const {testShot, shotIndex, shotCount, phase, isRejected} = viewModel;
  const number = shotIndex + 1;
  const title = t('myTable.progress', {number, shotCount});
  const markerHint = isRejected
    ? t('myTable.rejected', {
        number,
        name: t(`myTable.shotName.${testShot.name}`),
      })
    : t('myTable.markHint');
  const primaryAction =
    phase === 'play'
      ? {label: t('myTable.mark'), onPress: viewModel.showMarkers}
      : {
          label: t(viewModel.isLastShot ? 'myTable.finish' : 'myTable.next'),
          onPress: viewModel.confirmMarkers,
        };
  useTapGuard(`${shotIndex} ${phase}`);
  useAnnouncement(phase === 'play' ? title : markerHint);

  return (
    <Screen
      title={title}
      scrollable={phase === 'play'}
      leftAction={
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={
            viewModel.hasPreviousStep ? viewModel.showPreviousStep : goBack
          }
        />
      }
      rightAction={
        <IconButton icon={X} label={t('common.close')} onPress={goBack} />
      }
      footer={
        <View style={styles.actions}>
          <Button
            label={t('myTable.skip')}
            onPress={viewModel.skipShot}
            style={styles.secondaryAction}
          />
          <Button variant="primary" {...primaryAction} style={styles.fill} />
        </View>
      }>
      {phase === 'play' ? (
        <TestShotAdvice key={shotIndex} testShot={testShot} />
      ) : (
        <>
          <AppText
            role={isRejected ? 'alert' : undefined}
            size="small"
            color={isRejected ? 'warning' : 'text'}
            centered
            compact>
            {markerHint}
          </AppText>
          <MeasuredArea key={shotIndex}>
            {area => (
              <MarkerTable
                testShot={testShot}
                markers={viewModel.markers}
                onChange={viewModel.setMarkers}
                area={area}
              />
            )}
          </MeasuredArea>
        </>
      )}
      <ExitConfirmation
        hasUnsavedInput={viewModel.hasUnsavedInput}
        message={t('myTable.unsaved')}
      />
    </Screen>
  );
}
