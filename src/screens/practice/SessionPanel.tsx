import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {FigureRow} from '@/components/ui/FigureRow';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Touchable} from '@/components/ui/Touchable';
import {useAnnouncement} from '@/components/ui/useAnnouncement';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import type {RouteParams} from '@/features/navigation/routes';
import {useStyles} from './styles';
import {usePracticeViewModel} from './usePracticeViewModel';

const OutcomeButton = memo(function OutcomeButtonComponent({
  made,
  onPress,
}: {
  made: boolean;
  onPress: (made: boolean) => void;
}) {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const outcome = made ? 'made' : 'missed';
  const Icon = made ? Check : X;
  return (
    <Touchable
      onPress={() => onPress(made)}
      style={[styles.outcome, styles[outcome]]}>
      <Icon color={colors.text} size={26} strokeWidth={3} />
      <AppText size="title" bold compact>
        {t(`practice.${outcome}`)}
      </AppText>
    </Touchable>
  );
});

/** The session's figures and buttons. It owns the session state, so an attempt does not re-render the screen. */
export function SessionPanel(params: RouteParams['Practice']) {
  const t = useTranslation();
  const styles = useStyles();
  const viewModel = usePracticeViewModel(params);
  const {currentRun, bestRun, attemptCount} = viewModel;
  useTapGuard(attemptCount);
  useAnnouncement(
    attemptCount > 0
      ? t('practice.announcement', {attemptCount, currentRun})
      : undefined,
  );
  return (
    <>
      <View style={styles.row}>
        <FigureRow
          figures={[
            {label: t('practice.streak'), value: currentRun},
            {label: t('practice.bestRun'), value: bestRun},
            {label: t('practice.attempts'), value: attemptCount},
          ]}
          style={styles.fill}
        />
        <Button
          variant="stacked"
          icon={Undo2}
          label={t('practice.undo')}
          disabled={attemptCount === 0}
          onPress={viewModel.undoOutcome}
        />
      </View>
      <View style={styles.row}>
        <OutcomeButton made onPress={viewModel.logOutcome} />
        <OutcomeButton made={false} onPress={viewModel.logOutcome} />
      </View>
    </>
  );
}
