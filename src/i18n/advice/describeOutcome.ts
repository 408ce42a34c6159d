import type {Outcome} from '@/engine/notation/outcome';
import type {Translate} from '../translator';

/** Why a shot scores or fails. A miss is given in centimetres, rounded up. */
export function describeOutcome(
  t: Translate,
  {kind, missDistanceMm = 0}: Outcome,
): string {
  return t(`advice.outcome.${kind}`, {
    centimeters: Math.max(1, Math.ceil(missDistanceMm / 10)),
  });
}
