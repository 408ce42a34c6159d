import {createMemoryStore} from '../../dev/backend/memoryStore';
import {createSamplePromotions} from '../../dev/backend/samples';
import {parseProductionConfig} from '../config/config';
import {createTestAgent} from './testApp';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('serves the games and the banner, or their absence', async () => {
  const promotions = await createSamplePromotions();
  const agent = createTestAgent({}, createMemoryStore(promotions));
  expect((await agent.get('/more-games')).body).toEqual(promotions.games);
  expect((await agent.get('/ads/banner')).body).toEqual(promotions.banner);
  await createTestAgent().get('/more-games').expect(200, []);
  await createTestAgent().get('/ads/banner').expect(204);
});

test('serves each app-link association file once it is configured', async () => {
  const agent = createTestAgent({
    ANDROID_CERT_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}, `,
    IOS_APP_IDS: 'ABCDE12345.com.caromline.app',
  });
  const android = await agent.get('/.well-known/assetlinks.json');
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.caromline.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
  const ios = await agent.get('/.well-known/apple-app-site-association');
  expect(ios.body.applinks.details).toEqual([
    {appIDs: ['ABCDE12345.com.caromline.app'], components: [{'/': '/pages/*'}]},
  ]);
  await createTestAgent().get('/.well-known/assetlinks.json').expect(404);
});

test('omits the details of an unexpected error from the response', async () => {
  const store = {listGames: () => Promise.reject(new Error('password'))};
  const response = await createTestAgent({}, store).get('/more-games');
  expect([response.status, response.body]).toEqual([
    500,
    {error: 'Internal server error.'},
  ]);
});

test.each([
  ['DATABASE_URL', ' '],
  ['DATABASE_URL', 'mysql://user:secret@localhost/caromline'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'https://example.com/caromline'],
  ['MAX_STORED_BYTES', '-1'],
  ['MAX_STORED_PREVIEWS', '20.000'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['IOS_APP_IDS', 'com.caromline.app'],
  ['IOS_STORE_URL', 'http://example.com/ios'],
])('the configuration error for %s="%s" names the variable', (name, value) => {
  const parseConfig = () =>
    parseProductionConfig({
      DATABASE_URL: 'postgres:///caromline',
      [name]: value,
    });
  expect(parseConfig).toThrow(`${name}: `);
  expect(parseConfig).not.toThrow('secret');
});

test('the configuration ignores surrounding spaces and the case of LOG_LEVEL', () => {
  expect(
    parseProductionConfig({
      DATABASE_URL: 'postgres:///caromline',
      PORT: ' 8080\r',
      MAX_STORED_BYTES: '2e9',
      LOG_LEVEL: 'WARN',
    }),
  ).toMatchObject({
    PORT: 8080,
    MAX_STORED_BYTES: 2e9,
    MAX_STORED_PREVIEWS: 20_000,
    LOG_LEVEL: 'warn',
  });
});
