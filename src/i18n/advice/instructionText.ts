import type {PlayerLayout} from '@/domain/layout';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {getCushionKind} from '@/engine/table/dimensions';
import type {Translate} from '../translator';
import {getBallName} from './ballName';
import {describeAim} from './describeAim';
import {describeSpeed, describeStroke, describeTip} from './describeCueAction';

function describeHit(
  t: Translate,
  layout: PlayerLayout,
  describedShot: DescribedShot,
): string {
  const {aim, railScale, firstBallId, shot} = describedShot;
  const aimText = describeAim(t, describedShot);
  if (aim.kind === 'ball') {
    return t('advice.hit.ball', {
      ball: getBallName(t, layout, aim.ballId, shot),
      aim: aimText,
    });
  }
  const railText = t(
    railScale?.isFiveAndHalf ? 'advice.hit.fiveAndHalf' : 'advice.hit.rail',
    {
      aim: aimText,
      cushion: t(`advice.cushion.${getCushionKind(aim.cushion)}`),
    },
  );
  return firstBallId
    ? t('advice.hit.railThenBall', {
        rail: railText,
        ball: getBallName(t, layout, firstBallId, shot),
      })
    : railText;
}

/** How to play a shot: the hit, the tip, the stroke, the speed and any need to raise the cue. */
export function getInstructionParts(
  t: Translate,
  layout: PlayerLayout,
  describedShot: DescribedShot,
): string[] {
  return [
    describeHit(t, layout, describedShot),
    describeTip(t, describedShot),
    describeStroke(t, describedShot),
    describeSpeed(t, layout, describedShot),
    ...(describedShot.isCueRaised ? [t('advice.raiseCue')] : []),
  ];
}

export function getInstructionText(
  t: Translate,
  layout: PlayerLayout,
  describedShot: DescribedShot,
): string {
  return getInstructionParts(t, layout, describedShot).join(' · ');
}
