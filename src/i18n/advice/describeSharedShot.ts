import type {PlayerLayout} from '@/domain/layout';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {DiagramShot} from '@/domain/share/diagramLabels';
import type {SharedShot} from '@/domain/share/shotCode';
import {getRailLabels} from './describeDiamonds';
import {describeOutcome, getOutcomeNotes} from './describeOutcome';
import {getPathTitle} from './describePath';
import type {Translate} from '../translator';

/** The route's name or, for a player's own shot that does not score, its outcome. */
export function getSharedShotTitle(t: Translate, shot: SharedShot): string {
  return shot.isSafety || shot.outcome.kind === 'scored'
    ? getPathTitle(t, shot)
    : `${t('advice.ownShot')} · ${describeOutcome(t, shot.outcome)}`;
}

export function createDiagramShot(
  t: Translate,
  layout: PlayerLayout,
  shot: SharedShot,
): DiagramShot {
  const playback = createShotPlayback(layout, shot);
  return {
    playback,
    notes: getOutcomeNotes(t, playback.failure),
    railLabels: getRailLabels(t, shot),
    ...shot,
  };
}
