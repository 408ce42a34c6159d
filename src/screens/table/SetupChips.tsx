import {useState} from 'react';
import {Chip} from '@/components/Chip';
import {AppText} from '@/components/ui/AppText';
import {Sheet} from '@/components/ui/Sheet';
import {
  GameField,
  TableSizeField,
} from '@/features/settings-fields/settingFields';
import {useTranslation} from '@/i18n/useTranslation';
import {HandicapSheet} from './HandicapSheet';
import {useStyles} from './styles';
import type {TableViewModel} from './useTableViewModel';

/** The game, table size and handicap, each with the sheet that changes it. */
export function SetupChips({
  viewModel: {layout, openedLayout, handicap, isCalibrated, changeSetup},
}: {
  viewModel: TableViewModel;
}) {
  const t = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<
    'game' | 'tableSize' | 'handicap' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const tableSize = t(`common.tableSize.${layout.tableSize}`);
  const SetupField = openSheet === 'game' ? GameField : TableSizeField;

  return (
    <>
      <Chip
        label={t(`common.game.${layout.game}`)}
        onPress={() => setOpenSheet('game')}
      />
      <Chip
        label={
          isCalibrated ? t('myTable.calibratedSize', {tableSize}) : tableSize
        }
        onPress={() => setOpenSheet('tableSize')}
        style={isCalibrated && styles.calibratedChip}
      />
      <Chip
        label={t('table.handicap', {handicap})}
        onPress={() => setOpenSheet('handicap')}
      />
      {openSheet === 'handicap' && (
        <HandicapSheet game={layout.game} onClose={closeSheet} />
      )}
      {(openSheet === 'game' || openSheet === 'tableSize') && (
        <Sheet title={t(`settings.${openSheet}`)} onClose={closeSheet}>
          {openedLayout && (
            <AppText size="small" color="textSecondary">
              {t('table.opened.setupNote')}
            </AppText>
          )}
          <SetupField
            setup={layout}
            onChange={changes => {
              changeSetup(changes);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
