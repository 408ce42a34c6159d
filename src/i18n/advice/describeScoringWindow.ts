import type {TableNote} from '@/domain/playback/markers';
import type {Miss} from '@/domain/playback/missExplanation';
import type {ScoringWindow, ShotRating} from '@/engine';
import type {Aim} from '@/engine/notation/instruction';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import type {Translate} from '../translator';
import {describeAim, describeThickness} from './describeAim';
import {describeOutcome, getOutcomeNotes} from './describeOutcome';
import {describeRisk, formatEstimate} from './describeRating';

/** The aim steps that score. The side is named only when the range crosses a full hit. */
export function describeScoringWindow(
  t: Translate,
  {railScale}: DescribedShot,
  [first, second]: ScoringWindow,
): string {
  const isOneSided =
    first.aim.kind === 'ball' &&
    second.aim.kind === 'ball' &&
    first.aim.offset * second.aim.offset >= 0;
  const describeEnd = (aim: Aim) =>
    isOneSided && aim.kind === 'ball'
      ? describeThickness(t, aim)
      : describeAim(t, {aim, railScale});
  const from = describeEnd(first.aim);
  const to = describeEnd(second.aim);
  return from === to
    ? t('advice.window.single', {aim: from})
    : t('advice.window.range', {from, to});
}

/** The error that causes a miss and its result, or a risk and its probability. */
export function describeMiss(
  t: Translate,
  {shot, cause}: Miss,
  rating: ShotRating,
): {title: string; result: string} {
  if (typeof cause !== 'number') {
    return {
      title: t(`advice.note.${cause}`),
      result: t('advice.window.frequency', {
        estimate: formatEstimate(rating[`${cause}Probability`]),
      }),
    };
  }
  return {
    title:
      shot.aim.kind === 'rail'
        ? t('advice.window.missedAim', {aim: describeAim(t, shot)})
        : t(cause === 0 ? 'advice.window.thinner' : 'advice.window.thicker'),
    result: describeOutcome(t, shot.outcome),
  };
}

/** The labels of `misses` on the table. A risk comes first and has its probability, since the shot itself scores. */
export function getMissNotes(
  t: Translate,
  misses: readonly Miss[],
  rating: ShotRating,
): TableNote[] {
  return [...misses]
    .reverse()
    .flatMap(({shot: {outcome}, cause}) =>
      getOutcomeNotes(t, outcome).map(note =>
        typeof cause === 'number'
          ? note
          : {...note, text: describeRisk(t, rating, cause)},
      ),
    );
}
