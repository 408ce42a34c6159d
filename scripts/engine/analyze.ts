import {z} from 'zod';
import type {AnalysisRequest} from '@/engine';
import {parseLayout} from './parseLayout';
import {parseRequest} from './parseRequest';
import type {RequestHandler} from './serveRequests';
import {timeAnalysis, type TimedAnalysis} from './timeAnalysis';

const requestSchema = z.object({handicap: z.number()});

function parseAnalysisRequest(request: unknown): AnalysisRequest {
  return {
    layout: parseLayout(request),
    ...parseRequest(requestSchema, request),
  };
}

export function handleAnalyzeRequest(request: unknown): TimedAnalysis {
  return timeAnalysis(parseAnalysisRequest(request));
}

export async function createHermesAnalyzeHandler(): Promise<RequestHandler> {
  const {createHermesFunction} = await import('../hermes/hermesRuntime');
  const analyze = await createHermesFunction<AnalysisRequest, TimedAnalysis>(
    require.resolve('./timeAnalysis'),
    'timeAnalysis',
  );
  return request => analyze(parseAnalysisRequest(request));
}
