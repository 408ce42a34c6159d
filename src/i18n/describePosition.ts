import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import type {Point, TableSize} from '@/engine/table/types';
import type {Translate} from './translator';

/** A ball's edge numbers as localized text, to one decimal. */
export function describePosition(
  t: Translate,
  point: Point,
  tableSize: TableSize,
): string {
  const {long, short} = getEdgeNumbers(point, TABLE_DIMENSIONS_MM[tableSize]);
  return t('common.edgeNumbers', {
    long: Number(long.toFixed(1)),
    short: Number(short.toFixed(1)),
  });
}
