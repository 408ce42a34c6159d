import uuid from 'react-native-uuid';
import type {PlayerLayout, TableSource} from '@/domain/layout';
import type {SavedLayout} from './layoutRecords';

/** Rounds to 0.001 mm, which shortens the record and is within the overlap that `validateLayout` tolerates. */
export function roundLayout({
  game,
  tableSize,
  cueColor,
  balls,
}: PlayerLayout): PlayerLayout {
  const roundCoordinate = (value: number) => Math.round(value * 1000) / 1000;
  return {
    game,
    tableSize,
    cueColor,
    balls: balls.map(({id, x, y}) => ({
      id,
      x: roundCoordinate(x),
      y: roundCoordinate(y),
    })),
  };
}

export function createSavedLayout(
  layout: PlayerLayout,
  source: TableSource,
  now: Date,
): SavedLayout {
  return {
    id: uuid.v4(),
    layout: roundLayout(layout),
    source,
    createdAt: now.toISOString(),
  };
}
