import {Chip} from '@/components/Chip';
import {BallIcon} from '@/components/diagram/BallIcon';
import {AppText} from '@/components/ui/AppText';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useTranslation} from '@/i18n/useTranslation';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {SetupChips} from './SetupChips';
import {useStyles} from './styles';
import type {TableViewModel} from './useTableViewModel';

function PhotoCheck({onConfirm}: {onConfirm: () => void}) {
  const t = useTranslation();
  const styles = useStyles();
  const isColumn = useIsShortScreen();
  useTapGuard();
  return (
    <>
      <AppText
        size="caption"
        color="warning"
        bold
        centered
        compact
        style={!isColumn && styles.photoHint}>
        {t('table.checkPositionsHint')}
      </AppText>
      <Chip
        label={t('table.confirmPositions')}
        onPress={onConfirm}
        style={styles.photoConfirmation}
      />
    </>
  );
}

/** The controls next to the table. The photo check replaces the setup chips until it is confirmed. */
export function TablePanel({viewModel}: {viewModel: TableViewModel}) {
  const t = useTranslation();
  const {cueColor} = viewModel.layout;
  return (
    <>
      {viewModel.unconfirmedBallIds.length > 0 ? (
        <PhotoCheck onConfirm={viewModel.confirmPositions} />
      ) : (
        <SetupChips viewModel={viewModel} />
      )}
      <Chip
        label={t('table.myBall')}
        aria-label={t('table.swapCueBall', {
          ball: t(`common.ball.${cueColor}`),
        })}
        icon={<BallIcon color={cueColor} />}
        onPress={viewModel.swapCueBall}
      />
    </>
  );
}
