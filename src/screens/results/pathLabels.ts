import type {PlayerLayout} from '@/domain/layout';
import type {Path} from '@/engine';
import {getInstructedShot} from '@/engine/notation/instruction';
import {getCushionKind} from '@/engine/table/dimensions';
import type {BallId} from '@/engine/table/types';
import {getBallName} from '@/i18n/advice/ballName';
import {describeAim, describeSide} from '@/i18n/advice/describeAim';
import {getPathTitle} from '@/i18n/advice/describePath';
import type {Translate} from '@/i18n/translator';
import {MAX_CUSHION_COUNT, type PathFilter} from './pathFilter';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The first ball with its side, or with the rail aim. */
export function describeFirstContact(
  t: Translate,
  layout: PlayerLayout,
  path: Path,
): string {
  const {aim} = path;
  const ball = getBallName(t, layout, path.firstBallId, path.shot);
  if (aim.kind === 'rail') {
    return capitalizeText(
      t('results.contact.rail', {
        ball,
        aim: describeAim(t, path),
        cushion: t(`advice.cushion.${getCushionKind(aim.cushion)}`),
      }),
    );
  }
  return capitalizeText(
    aim.offset === 0
      ? t('results.contact.full', {ball})
      : t('results.contact.side', {ball, side: describeSide(t, aim)}),
  );
}

/** Undefined when the type adds nothing to the title. */
export function describePathType(t: Translate, path: Path): string | undefined {
  const typeName = t(`advice.type.${path.type}`);
  return path.type === 'other' || typeName === getPathTitle(t, path)
    ? undefined
    : typeName;
}

function describeCushionCount(
  t: Translate,
  {game}: PlayerLayout,
  count: number,
): string {
  if (count === 0) {
    return t('advice.noCushion');
  }
  return count === MAX_CUSHION_COUNT[game]
    ? t('results.filter.cushionsOrMore', {count})
    : t('results.filter.cushions', {count});
}

/** The name that a shot aimed at the ball uses. */
function describeFirstBall(
  t: Translate,
  layout: PlayerLayout,
  ballId: BallId,
): string {
  const fullHit = getInstructedShot(layout, {
    aim: {kind: 'ball', ballId, offset: 0},
    tipX: 0,
    tipY: 0,
    speed: 1,
  });
  return capitalizeText(getBallName(t, layout, ballId, fullHit));
}

export function describeFilter(
  t: Translate,
  layout: PlayerLayout,
  {firstBallId, cushionCount, shotPattern}: PathFilter,
): string {
  return [
    firstBallId && describeFirstBall(t, layout, firstBallId),
    cushionCount !== undefined && describeCushionCount(t, layout, cushionCount),
    shotPattern && getPathTitle(t, {shotPattern}),
  ]
    .filter(Boolean)
    .join(' · ');
}
