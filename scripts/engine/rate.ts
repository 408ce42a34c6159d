import {correctShot, rateShot} from '@/engine';
import {simulateShot} from '@/engine/physics/simulateShot';
import {isScoringShot} from '@/engine/rules/scoring';
import {describeCuedShot} from '@/engine/skill/describeInstruction';
import {describeOutcome} from '@/i18n/advice/describeOutcome';
import {formatPath} from './formatPath';
import {parsePlayerRequest} from './parsePlayerRequest';
import {parseShot} from './parseShot';

export function handleRateRequest(request: unknown): object {
  const {playerRequest, t} = parsePlayerRequest(request);
  const {layout, profile} = playerRequest;
  const shot = parseShot(request);
  const cuedShot = describeCuedShot(layout, profile, shot);
  const {outcome} = cuedShot;
  const correctedShot =
    outcome.kind === 'scored' ? undefined : correctShot(layout, profile, shot);
  return {
    scored: isScoringShot(
      layout.game,
      simulateShot(layout, shot, profile).contacts,
    ),
    outcome: describeOutcome(t, outcome),
    outcomeKind: outcome.kind,
    successEst: rateShot(playerRequest, cuedShot).successEst,
    correctedPath:
      correctedShot &&
      formatPath(t, layout, {
        ...correctedShot,
        rating: rateShot(playerRequest, correctedShot),
        rank: 1,
        routeKey: 'corrected',
      }),
  };
}
