import sharp from 'sharp';
import {MAX_PNG_BYTES} from '../previews/normalizePng';
import {
  createImage,
  getPreviewPathname,
  UPLOAD_PATH,
  uploadPng,
} from './support';
import {createTestAgent} from './testApp';

let bluePng;
let redPng;
beforeAll(async () => {
  bluePng = await createImage('blue').toBuffer();
  redPng = await createImage('red').toBuffer();
});

const getPixels = png => sharp(png).raw().toBuffer();
const uploadFromAddress = (agent, address) =>
  uploadPng(agent, bluePng).set('X-Forwarded-For', address);

test('a later upload for the same layout cannot replace a preview', async () => {
  const agent = createTestAgent({PUBLIC_URL: 'https://example.com/'});
  const upload = await uploadPng(agent, bluePng).expect(200);
  const otherUpload = await uploadPng(agent, redPng).expect(200);

  expect(upload.body.url).toMatch(`https://example.com${UPLOAD_PATH}/`);
  expect(otherUpload.body.url).not.toBe(upload.body.url);
  const preview = await agent
    .get(getPreviewPathname(upload))
    .expect('Content-Type', 'image/png');
  expect(await getPixels(preview.body)).toEqual(await getPixels(bluePng));
  await uploadPng(agent, bluePng).expect(200, upload.body);
});

test('re-encoding drops metadata and appended bytes', async () => {
  const agent = createTestAgent();
  const png = await createImage()
    .withExif({IFD0: {Artist: 'PAYLOAD'}})
    .toBuffer();
  expect(png.includes('PAYLOAD')).toBe(true);
  const upload = await uploadPng(
    agent,
    Buffer.concat([png, Buffer.from('PAYLOAD')]),
  );
  const preview = await agent.get(getPreviewPathname(upload));
  expect(preview.body.includes('PAYLOAD')).toBe(false);
});

test.each([
  ['an empty body', 400, /empty/, () => Buffer.alloc(0)],
  ['a PNG signature alone', 400, /damaged/, () => bluePng.subarray(0, 8)],
  ['a truncated PNG', 400, /damaged/, () => bluePng.subarray(0, -40)],
  ['a JPEG', 415, /not a PNG/, () => createImage().jpeg().toBuffer()],
  [
    'an SVG',
    415,
    /not a PNG/,
    () => Buffer.from('<svg width="9" height="9"/>'),
  ],
  ['too many bytes', 413, /4194304/, () => Buffer.alloc(MAX_PNG_BYTES + 1)],
  [
    'too many pixels',
    413,
    /2049 × 8/,
    () => createImage('red', 2049, 8).toBuffer(),
  ],
])('rejects %s with status %i', async (_, status, message, createBody) => {
  const response = await uploadPng(createTestAgent(), await createBody());
  expect(response.status).toBe(status);
  expect(response.body.error).toMatch(message);
});

test('rejects another content type with status 415', async () => {
  const response = await uploadPng(createTestAgent(), bluePng).type('jpeg');
  expect([response.status, response.body.error]).toEqual([
    415,
    'Content-Type is image/jpeg: expected image/png.',
  ]);
});

test.each([
  ['a'.repeat(15), 400],
  ['a'.repeat(16), 200],
  ['A'.repeat(64), 200],
  ['a'.repeat(65), 400],
  ['g'.repeat(16), 400],
  ['%E0%A4%A', 400],
])(
  'responds to an upload for layout hash %s with status %i',
  async (layoutHash, status) => {
    const response = await uploadPng(
      createTestAgent(),
      bluePng,
      `/previews/${layoutHash}`,
    );
    expect(response.status).toBe(status);
    expect(Object.keys(response.body)).toEqual([
      status === 200 ? 'url' : 'error',
    ]);
  },
);

test.each([
  ['0', 429],
  ['1', 200],
])(
  'with %s trusted proxies, another forwarded address receives status %i above the rate limit',
  async (TRUSTED_PROXY_COUNT, status) => {
    const agent = createTestAgent({
      UPLOADS_PER_MINUTE: '1',
      TRUSTED_PROXY_COUNT,
    });
    await uploadFromAddress(agent, '192.0.2.1').expect(200);
    const rejection = await uploadFromAddress(
      agent,
      '192.0.2.9, 192.0.2.1',
    ).expect(429);
    expect(rejection.body.error).toMatch('1 a minute');
    expect(Number(rejection.headers['retry-after'])).toBeGreaterThan(0);
    await uploadFromAddress(agent, '192.0.2.2').expect(status);
  },
);

test.each([
  ['192.0.2.1:5000', '192.0.2.1:5001', 429],
  ['192.0.2.1:5000', '192.0.2.1', 429],
  ['192.0.2.1:5000', '[::ffff:192.0.2.1]:5001', 429],
  ['192.0.2.1:5000', '192.0.2.2:5000', 200],
  ['[2001:db8::1]:5000', '[2001:db8::2]:5001', 429],
  ['[2001:db8::1]', '2001:db8::1', 429],
  ['[2001:db8::1]:5000', '[2001:db8:1::1]:5000', 200],
])(
  'after an upload forwarded for %s, one for %s receives status %i',
  async (firstAddress, secondAddress, status) => {
    const agent = createTestAgent({
      UPLOADS_PER_MINUTE: '1',
      TRUSTED_PROXY_COUNT: '1',
    });
    await uploadFromAddress(agent, firstAddress).expect(200);
    expect((await uploadFromAddress(agent, secondAddress)).status).toBe(status);
  },
);

test('an evicted preview is not found', async () => {
  const agent = createTestAgent({MAX_STORED_PREVIEWS: '1'});
  const upload = await uploadPng(agent, bluePng);
  await uploadPng(agent, redPng);
  expect((await agent.get(getPreviewPathname(upload))).status).toBe(404);
});
