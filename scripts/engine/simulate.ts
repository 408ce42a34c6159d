import {z} from 'zod';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import type {BallMotion} from '@/engine/physics/types';
import {isScoringShot} from '@/engine/rules/scoring';
import type {BallPosition} from '@/engine/table/types';
import {parseLayout} from './parseLayout';
import {parseProfile} from './parseProfile';
import {parseRequest} from './parseRequest';
import {parseShot} from './parseShot';

const requestSchema = z.object({
  sampleTimes: z
    .array(z.number())
    .check(({value: times, issues}) => {
      const index = times.findIndex((time, i) => i > 0 && time < times[i - 1]);
      if (index >= 0) {
        issues.push({
          code: 'custom',
          path: [index],
          input: times[index],
          message: `Too small: expected at least the previous time, ${times[index - 1]}`,
        });
      }
    })
    .nullish(),
});

function getBallsAtTime(motions: BallMotion[], time: number): BallPosition[] {
  return motions.map(({ballId, segments}) => {
    const {x, y} = getBallStateAtTime(segments, time);
    return {id: ballId, x, y};
  });
}

export function handleSimulateRequest(request: unknown): object {
  const layout = parseLayout(request);
  const shot = parseShot(request);
  const {sampleTimes} = parseRequest(requestSchema, request);
  const {contacts, finalBalls, motions} = simulateShot(
    layout,
    shot,
    parseProfile(request, layout),
  );
  return {
    scored: isScoringShot(layout.game, contacts),
    contacts,
    finalBalls,
    trajectory: sampleTimes?.map(t => ({t, balls: getBallsAtTime(motions, t)})),
  };
}
