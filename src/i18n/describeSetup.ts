import type {TableLayout} from '@/engine/table/types';
import type {Translate} from './translator';

/** A layout's game and table size as localized text. */
export function describeSetup(
  t: Translate,
  {game, tableSize}: TableLayout,
): string {
  return `${t(`common.game.${game}`)} · ${t(`common.tableSize.${tableSize}`)}`;
}
