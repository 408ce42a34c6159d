import {OptionList} from '@/components/ui/OptionList';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {GAMES, TABLE_SIZES, type TableSetup} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';

interface SetupFieldProps {
  setup: TableSetup;
  onChange: (changes: Partial<TableSetup>) => void;
}

export function GameField({setup, onChange}: SetupFieldProps) {
  const t = useTranslation();
  return (
    <OptionList
      label={t('settings.game')}
      value={setup.game}
      options={GAMES.map(value => ({
        value,
        label: t(`common.game.${value}`),
        description: t(`settings.gameRule.${value}`),
      }))}
      onChange={game => onChange({game})}
    />
  );
}

export function TableSizeField({setup, onChange}: SetupFieldProps) {
  const t = useTranslation();
  return (
    <OptionList
      label={t('settings.tableSize')}
      value={setup.tableSize}
      options={TABLE_SIZES.map(value => ({
        value,
        label: t(`common.tableSize.${value}`),
        description: `${TABLE_DIMENSIONS_MM[value].length} × ${TABLE_DIMENSIONS_MM[value].width} mm`,
      }))}
      onChange={tableSize => onChange({tableSize})}
    />
  );
}
