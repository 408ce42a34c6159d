import {OptionList} from '@/components/ui/OptionList';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectSettings, settingsChanged} from '@/data/settings/settingsSlice';
import {TABLE_DIMENSIONS} from '@/engine/table/dimensions';
import {GAMES, TABLE_SIZES} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';

interface SettingFieldProps {
  /** Called after the choice is saved. */
  onChosen?: () => void;
}

export function GameField({onChosen}: SettingFieldProps) {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionList
      label={t('settings.game')}
      value={useAppSelector(selectSettings).game}
      options={GAMES.map(value => ({
        value,
        label: t(`common.game.${value}`),
        description: t(`settings.gameRule.${value}`),
      }))}
      onChange={game => {
        dispatch(settingsChanged({game}));
        onChosen?.();
      }}
    />
  );
}

export function TableSizeField({onChosen}: SettingFieldProps) {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <OptionList
      label={t('settings.tableSize')}
      value={useAppSelector(selectSettings).tableSize}
      options={TABLE_SIZES.map(value => ({
        value,
        label: t(`common.tableSize.${value}`),
        description: `${TABLE_DIMENSIONS[value].length} × ${TABLE_DIMENSIONS[value].width} mm`,
      }))}
      onChange={tableSize => {
        dispatch(settingsChanged({tableSize}));
        onChosen?.();
      }}
    />
  );
}
