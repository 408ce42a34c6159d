import {z} from 'zod';
import type {PlayerRequest} from '@/engine';
import {LANGUAGES} from '@/i18n/languages';
import {createTranslator, type Translate} from '@/i18n/translator';
import {parseLayout} from './parseLayout';
import {parseProfile} from './parseProfile';
import {parseRequest} from './parseRequest';

const requestSchema = z.object({
  handicap: z.number().positive(),
  language: z.enum(LANGUAGES).nullish(),
});

/** Reads the fields that `analyze` and `rate` share. */
export function parsePlayerRequest(request: unknown): {
  playerRequest: PlayerRequest;
  t: Translate;
} {
  const layout = parseLayout(request);
  const {handicap, language} = parseRequest(requestSchema, request);
  return {
    playerRequest: {layout, profile: parseProfile(request, layout), handicap},
    t: createTranslator(language ?? 'en'),
  };
}
