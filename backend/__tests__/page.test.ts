import {appendChecksum} from '@/domain/share/base36';
import {encodeShareCode} from '@/domain/share/shareCode';
import {analyzeLayout} from '@/engine';
import {createCalibratedProfile} from '@/engine/calibration/tableFactors';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import {getPathTitle} from '@/i18n/advice/describePath';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {createTranslator} from '@/i18n/translator';
import {LAYOUT, PAGE_PATH, UPLOAD_PATH} from './support';
import {createTestAgent} from './testApp';

// A store with no methods: no page may need it.
const agent = createTestAgent({PUBLIC_URL: 'https://example.com'}, {});

function getOpenGraphTags({text}) {
  const matches = text.matchAll(/property="og:(\w+)" content="([^"]*)"/g);
  return Object.fromEntries([...matches].map(match => match.slice(1)));
}

test("shows the sender's path and advice, and references the uploaded preview", async () => {
  const [path] = analyzeLayout({
    layout: LAYOUT,
    profile: createTableProfile(LAYOUT),
    handicap: 20,
  }).paths;
  const contentHash = 'c'.repeat(24);
  const code = encodeShareCode({
    layout: LAYOUT,
    language: 'en',
    shot: path,
    contentHash,
  });
  const page = await agent.get(`/pages/${code}?fbclid=1`).expect(200);

  expect(getOpenGraphTags(page)).toMatchObject({
    title: `${getPathTitle(createTranslator('en'), path)} · 3-Cushion · Large`,
    description: getInstructionText(createTranslator('en'), LAYOUT, path),
    url: `https://example.com/pages/${code}`,
    image: `https://example.com${UPLOAD_PATH}/${contentHash}.png`,
  });
  expect(page.text).toContain('<g id="shot">');
  expect(page.text).toContain(`href="caromline://layout/${code}"`);
});

/** The page of an own shot that hits no ball. */
function getMissPath(language, factors?) {
  const layout = {
    ...LAYOUT,
    balls: LAYOUT.balls.map(ball => ({...ball, x: ball.x + 300})),
  };
  const shot = describeInstruction(
    layout,
    createCalibratedProfile(layout, factors),
    {
      aim: {kind: 'rail', cushion: 'bottom', points: 30},
      tipX: 0,
      tipY: 0,
      speed: 1,
    },
  );
  return `/pages/${encodeShareCode({layout, language, shot})}`;
}

test.each([
  ['', 'ko'],
  ['de', 'ko'],
  ['en-US', 'en'],
])(
  'with Accept-Language "%s", a Korean link has a Korean preview and a page in %s',
  async (header, pageLanguage) => {
    const page = await agent
      .get(getMissPath('ko'))
      .set('Accept-Language', header);
    const getOutcome = language =>
      createTranslator(language)('advice.outcome.noBallHit');
    expect(getOpenGraphTags(page).title).toContain(getOutcome('ko'));
    expect(page.text).toContain(`${getOutcome(pageLanguage)}</h1>`);
  },
);

test("draws the shot on the sender's table, with cushion and edge numbers", async () => {
  const {text: standard} = await agent.get(getMissPath('en'));
  const {text: calibrated} = await agent.get(
    getMissPath('en', {cushionRestitution: 0.968}),
  );
  const getLines = text => text.match(/<g id="shot">.*?<\/g>/)[0];
  expect(getLines(calibrated)).not.toBe(getLines(standard));
  expect(calibrated).toMatch(/label edgeNumber.*>80<.*label cushion.*>1</);
});

test('draws only the balls when the link has no shot', async () => {
  const page = await agent.get(PAGE_PATH).expect(200);
  expect(page.text).toContain('<dt>Red ball</dt><dd>long 20 · short 20</dd>');
  expect(page.text).not.toMatch(/id="shot"|og:image/);
});

test.each([
  ['ko-KR,ko;q=0.9', 'ko', 'Caromline에서 열기'],
  ['fr, en;q=0.5, vi;q=0.8', 'vi', 'Mở trong Caromline'],
  ['de', 'en', 'Open in Caromline'],
  ['', 'en', 'Open in Caromline'],
])('maps Accept-Language "%s" to %s', async (header, language, label) => {
  const page = await agent.get(PAGE_PATH).set('Accept-Language', header);
  expect(page.headers.vary).toContain('Accept-Language');
  expect(page.text).toContain(`<html lang="${language}">`);
  expect(page.text).toContain(label);
});

test.each(['/', ').', '%', '%EC%97%90', '/?utm_source=<b>'])(
  'ignores "%s" after the link',
  async suffix => {
    const page = await agent.get(PAGE_PATH + suffix).expect(200);
    expect(page.text).toBe((await agent.get(PAGE_PATH)).text);
  },
);

test.each([
  [PAGE_PATH.slice(0, -1), 'incomplete or was changed'],
  ['/pages', 'incomplete or was changed'],
  [`/pages/${appendChecksum('3')}`, 'newer version'],
])('rejects %s with status 400 and the cause', async (path, message) => {
  const page = await agent.get(path).expect(400);
  expect(page.text).toContain(message);
});

test('escapes the Host header when PUBLIC_URL is not set', async () => {
  const page = await createTestAgent().get(PAGE_PATH).set('Host', '"><b>');
  expect(getOpenGraphTags(page).url).toBe(
    `http://&quot;&gt;&lt;b&gt;${PAGE_PATH}`,
  );
});

test.each([PAGE_PATH, '/pages'])(
  '%s links to each configured store',
  async path => {
    const ANDROID_STORE_URL = 'https://example.com/android?id=app&hl=en';
    const IOS_STORE_URL = 'https://example.com/ios';
    async function getStoreLinks(environment) {
      const {text} = await createTestAgent(environment).get(path);
      return text.match(/(?<=class="store" href=)[^<]*/g);
    }
    expect(await getStoreLinks({ANDROID_STORE_URL, IOS_STORE_URL})).toEqual([
      '"https://example.com/android?id=app&amp;hl=en">Get the app: Google Play',
      '"https://example.com/ios">Get the app: App Store',
    ]);
    expect(await getStoreLinks({IOS_STORE_URL})).toHaveLength(1);
    expect(await getStoreLinks({})).toBeNull();
  },
);
