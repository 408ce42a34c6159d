import {rateShot, type PlayerRequest, type Safety} from '@/engine';
import type {Translate} from '@/i18n/translator';
import {formatPath} from './formatPath';
import {parsePlayerRequest} from './parsePlayerRequest';
import type {RequestHandler} from './serveRequests';
import {timeAnalysis, type TimedAnalysis} from './timeAnalysis';

function formatSafety(
  t: Translate,
  playerRequest: PlayerRequest,
  safety: Safety,
) {
  const rating = {
    ...rateShot(playerRequest, safety),
    successEst: 0,
    kissProbability: 0,
  };
  return {
    ...formatPath(t, playerRequest.layout, {
      ...safety,
      rating,
      rank: 0,
      routeKey: 'safety',
    }),
    type: 'other',
    shotPattern: 'safety',
    isTwiceAround: false,
    legalProbability: safety.legalProbability,
  };
}

function createAnalyzeHandler(
  analyze: (
    playerRequest: PlayerRequest,
  ) => TimedAnalysis | Promise<TimedAnalysis>,
): RequestHandler {
  return async request => {
    const {playerRequest, t} = parsePlayerRequest(request);
    const {paths, safety, ...otherFields} = await analyze(playerRequest);
    return {
      paths: paths.map(path => formatPath(t, playerRequest.layout, path)),
      safetyPath: safety && formatSafety(t, playerRequest, safety),
      ...otherFields,
    };
  };
}

export const handleAnalyzeRequest = createAnalyzeHandler(timeAnalysis);

export async function createHermesAnalyzeHandler(): Promise<RequestHandler> {
  const {createHermesFunction} = await import('../hermes/hermesRuntime');
  return createAnalyzeHandler(
    await createHermesFunction<PlayerRequest, TimedAnalysis>(
      require.resolve('./timeAnalysis'),
      'timeAnalysis',
    ),
  );
}
