import type {TableNote} from '@/domain/playback/markers';
import type {Outcome, OutcomeKind} from '@/engine/notation/outcome';
import type {Translate} from '../translator';

const NOTE_NAMES: Partial<Record<OutcomeKind, 'kiss' | 'foul' | 'gap'>> = {
  kiss: 'kiss',
  opponentBallFoul: 'foul',
  touchingFoul: 'foul',
  openingFoul: 'foul',
  doubleHit: 'foul',
  long: 'gap',
  short: 'gap',
  wide: 'gap',
};

/** Rounded up, so that a miss is never by 0 cm. */
function getMissCentimeters({missDistanceMm = 0}: Outcome): number {
  return Math.max(1, Math.ceil(missDistanceMm / 10));
}

/** Why a shot scores or fails. */
export function describeOutcome(t: Translate, outcome: Outcome): string {
  return t(`advice.outcome.${outcome.kind}`, {
    centimeters: getMissCentimeters(outcome),
  });
}

/** The label at the position of a kiss, a foul or a miss; none for another outcome. */
export function getOutcomeNotes(t: Translate, outcome?: Outcome): TableNote[] {
  const name = outcome && NOTE_NAMES[outcome.kind];
  return name
    ? [
        {
          text: t(`advice.note.${name}`, {
            centimeters: getMissCentimeters(outcome),
          }),
          position: outcome,
          time: outcome.time,
        },
      ]
    : [];
}
