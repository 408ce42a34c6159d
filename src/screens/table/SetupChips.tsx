import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {BallIcon} from '@/components/diagram/BallIcon';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {Touchable, type TouchableProps} from '@/components/ui/Touchable';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectHandicap} from '@/data/settings/settingsSlice';
import {cueBallSwapped} from '@/data/table/tableSlice';
import type {PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {HandicapField} from '@/features/settings-fields/HandicapField';
import {
  GameField,
  TableSizeField,
} from '@/features/settings-fields/settingFields';
import {useStyles} from './styles';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: ReactNode;
}

function Chip({label, icon, ...touchableProps}: ChipProps) {
  const styles = useStyles();
  const canWrap = label.includes(' ');
  return (
    <Touchable
      {...touchableProps}
      style={[styles.chip, canWrap && styles.shrinkable]}>
      {icon}
      <AppText size="small" centered compact style={styles.shrinkable}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The game, size, handicap and cue ball, each changed from the table. */
export function SetupChips({layout}: {layout: PlayerLayout}) {
  const t = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handicap = useAppSelector(selectHandicap);
  const [openSetting, setOpenSetting] = useState<
    'game' | 'tableSize' | 'handicap' | null
  >(null);
  const [isHandicapValid, setIsHandicapValid] = useState(true);
  const closeSheet = () => setOpenSetting(null);

  return (
    <View style={styles.chips}>
      <Chip
        label={t(`common.game.${layout.game}`)}
        onPress={() => setOpenSetting('game')}
      />
      <Chip
        label={t(`common.tableSize.${layout.tableSize}`)}
        onPress={() => setOpenSetting('tableSize')}
      />
      <Chip
        label={t('table.handicap', {handicap})}
        onPress={() => setOpenSetting('handicap')}
      />
      <Chip
        label={t('table.myBall')}
        aria-label={t('table.swapCueBall', {
          ball: t(`common.ball.${layout.cueColor}`),
        })}
        icon={<BallIcon color={layout.cueColor} />}
        onPress={() => dispatch(cueBallSwapped(layout))}
      />
      {openSetting && (
        <Sheet title={t(`settings.${openSetting}`)} onClose={closeSheet}>
          {openSetting === 'game' && <GameField onChosen={closeSheet} />}
          {openSetting === 'tableSize' && (
            <TableSizeField onChosen={closeSheet} />
          )}
          {openSetting === 'handicap' && (
            <>
              <HandicapField
                onValidityChange={setIsHandicapValid}
                onLeave={closeSheet}
              />
              <Button
                variant="primary"
                label={t('common.done')}
                disabled={!isHandicapValid}
                onPress={closeSheet}
              />
            </>
          )}
        </Sheet>
      )}
    </View>
  );
}
