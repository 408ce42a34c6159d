import {pino} from 'pino';
import supertest from 'supertest';
import {getAppLink} from '@/domain/share/shareLink';
import {createMemoryStore} from '../../dev/backend/memoryStore';
import {parseSettings} from '../config/config';
import {createApp} from '../createApp';

export function createTestAgent(
  environment = {},
  store = createMemoryStore({games: [], banner: null}),
) {
  const settings = parseSettings(environment);
  const logger = pino({level: 'silent'});
  return supertest(createApp({store, settings, logger, getAppLink}));
}
