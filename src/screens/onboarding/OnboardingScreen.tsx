import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {View} from 'react-native';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useTranslation} from '@/i18n/useTranslation';
import {HandicapField} from '@/features/settings-fields/HandicapField';
import {
  GameField,
  TableSizeField,
} from '@/features/settings-fields/settingFields';
import {styles} from './styles';
import {
  ONBOARDING_STEPS,
  useOnboardingViewModel,
} from './useOnboardingViewModel';

export function OnboardingScreen() {
  const t = useTranslation();
  const viewModel = useOnboardingViewModel();
  const {step, stepIndex, emptyLayout, changeSettings} = viewModel;
  const stepCount = ONBOARDING_STEPS.length;
  useTapGuard(step);

  return (
    <Screen
      title={t('common.appName')}
      scrollable={step !== 'balls'}
      leftAction={
        stepIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={viewModel.showPreviousStep}
          />
        )
      }
      footer={
        <Button
          variant="primary"
          label={t(
            step === 'balls' ? 'table.placeBalls' : 'settings.onboarding.next',
          )}
          disabled={!viewModel.canContinue}
          onPress={viewModel.showNextStep}
        />
      }>
      <View style={styles.introduction}>
        <ProgressBar
          label={t('settings.onboarding.progress', {
            step: stepIndex + 1,
            stepCount,
          })}
          fraction={(stepIndex + 1) / stepCount}
        />
        <AppText role="heading" size="title" bold style={styles.question}>
          {t(`settings.onboarding.${step}.question`)}
        </AppText>
        <AppText size="small" color="textSecondary">
          {t(`settings.onboarding.${step}.explanation`)}
        </AppText>
      </View>
      {step === 'game' && (
        <GameField setup={emptyLayout} onChange={changeSettings} />
      )}
      {step === 'tableSize' && (
        <TableSizeField setup={emptyLayout} onChange={changeSettings} />
      )}
      {step === 'handicap' && (
        <HandicapField
          draft={viewModel.handicapDraft}
          onSubmit={viewModel.showNextStep}
        />
      )}
      {step === 'balls' && <TableEditor layout={emptyLayout} />}
    </Screen>
  );
}
