import type {Request} from 'express';
import type {Settings} from './config';

/** The origin under which clients reach this server. */
export function getPublicUrl(request: Request, settings: Settings): string {
  return settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}
