import {describeShot} from '@/engine/notation/describeShot';
import type {ShotNotation} from '@/engine/notation/types';
import type {Shot} from '@/engine/physics/types';
import {createSearchContext, recoverSeedShot} from '@/engine';
import type {TableLayout} from '@/engine/table/types';
import {createShotPlayback, type ShotPlayback} from '../playback/shotPlayback';

/** Plays a link's shot, re-aimed if the rounding of the balls made it miss. Null when it cannot score. */
export function replaySharedShot(
  layout: TableLayout,
  sharedShot: Shot,
): {playback: ShotPlayback; notation: ShotNotation} | null {
  const shot = recoverSeedShot(createSearchContext(layout), sharedShot);
  if (!shot) {
    return null;
  }
  const playback = createShotPlayback(layout, shot);
  return playback.contacts.some(({kind}) => kind === 'point')
    ? {playback, notation: describeShot(layout, shot, playback.simulation)}
    : null;
}
