import fc from 'fast-check';
import sharp from 'sharp';
import {renderTablePhoto} from '../../../../dev/tablePhoto/renderTablePhoto';
import {MAX_PHOTO_BYTE_COUNT} from '../photoLimits';
import {decodePhoto} from '../decodePhoto';

/** Decoders differ in how they interpolate subsampled chroma. */
const JPEG_OPTIONS = {chromaSubsampling: '4:4:4'};

/** Odd sizes leave partial JPEG blocks, PNG passes and palette bytes. */
function renderImage() {
  return renderTablePhoto({imageWidth: 101, imageHeight: 67});
}

function decodeFile(file) {
  return decodePhoto(file.toString('base64'));
}

/** The mean difference per channel from sharp's decoding. */
async function measureDecodingError(file) {
  const {data: expected, info} = await sharp(file)
    .autoOrient()
    .removeAlpha()
    .toColorspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, data} = decodeFile(file);
  expect([width, height]).toEqual([info.width, info.height]);
  const channels = data.filter((_, index) => index % 4 < 3);
  return (
    channels.reduce(
      (sum, value, index) => sum + Math.abs(value - expected[index]),
      0,
    ) / channels.length
  );
}

test.each([
  ['baseline', image => image.jpeg(JPEG_OPTIONS)],
  ['progressive', image => image.jpeg({...JPEG_OPTIONS, progressive: true})],
  ['greyscale', image => image.toColorspace('b-w').jpeg(JPEG_OPTIONS)],
])('decodes a %s JPEG', async (_, encodeImage) => {
  expect(
    await measureDecodingError(await encodeImage(renderImage()).toBuffer()),
  ).toBeLessThan(2);
});

test.each([
  ['8 bits', image => image.png()],
  ['every row filter', image => image.png({adaptiveFiltering: true})],
  ['alpha', image => image.ensureAlpha().png({adaptiveFiltering: true})],
  [
    '16 bits',
    image => image.toColorspace('rgb16').png({adaptiveFiltering: true}),
  ],
  [
    'interlacing',
    image => image.png({progressive: true, adaptiveFiltering: true}),
  ],
  ['a palette', image => image.png({palette: true})],
  [
    'an interlaced 4-bit palette',
    image => image.png({colors: 16, progressive: true}),
  ],
  ['an EXIF orientation', image => image.withMetadata({orientation: 8}).png()],
])('decodes a PNG with %s exactly', async (_, encodeImage) => {
  expect(
    await measureDecodingError(await encodeImage(renderImage()).toBuffer()),
  ).toBe(0);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'applies EXIF orientation %d',
  async orientation => {
    const file = await renderImage()
      .withMetadata({orientation})
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    expect(await measureDecodingError(file)).toBeLessThan(2);
  },
);

describe.each(['jpeg', 'png'])('a %s file', format => {
  test('is rejected when truncated', async () => {
    const file = await renderImage().toFormat(format).toBuffer();
    for (const byteCount of [10, 30, Math.floor(0.8 * file.length)]) {
      expect(() => decodeFile(file.subarray(0, byteCount))).toThrow();
    }
  });

  test('is rejected from its header alone when oversized', async () => {
    const file = await renderImage()
      .resize(2000, 1500)
      .toFormat(format)
      .toBuffer();
    expect(() => decodeFile(file.subarray(0, 1000))).toThrow('2000 x 1500');
  });

  test('with a corrupt byte decodes to a complete raster or throws an error', async () => {
    const file = await renderImage().toFormat(format).toBuffer();
    fc.assert(
      fc.property(fc.nat(600), fc.nat(255), (index, value) => {
        try {
          const {width, height, data} = decodeFile(
            Buffer.from(file).fill(value, index, index + 1),
          );
          return data.length === 4 * width * height;
        } catch (error) {
          return typeof error.message === 'string';
        }
      }),
      {seed: 1, numRuns: 60},
    );
  });
});

test('rejects another format, naming it', async () => {
  const file = await renderImage().webp().toBuffer();
  expect(() => decodeFile(file)).toThrow('webp');
});

test('rejects a file above the size limit', () => {
  expect(() => decodePhoto('A'.repeat(2 * MAX_PHOTO_BYTE_COUNT))).toThrow(
    'file size',
  );
});
