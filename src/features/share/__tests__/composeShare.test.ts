import {decodeShareCode} from '@/domain/share/shareCode';
import {extractShareCode} from '@/domain/share/shareLink';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {composeShare} from '../composeShare';

jest.useFakeTimers();

const CONTENT_HASH = 'c'.repeat(24);
const content = {
  language: 'ko',
  layout: {
    game: '4ball',
    tableSize: 'small',
    cueColor: 'white',
    balls: getStartingBalls('4ball', 'small'),
  },
};

async function runShare(format, uploadMilliseconds, exportPicture) {
  const backend = {
    baseUrl: 'https://example.com',
    uploadPreview: () =>
      new Promise(resolve =>
        setTimeout(resolve, uploadMilliseconds, CONTENT_HASH),
      ),
  };
  const network = {isOnline: async () => true};
  const share = composeShare(
    {backend, network},
    content,
    format,
    exportPicture,
  );
  await jest.runAllTimersAsync();
  const {message, pngBase64} = await share;
  const {language, contentHash} = decodeShareCode(extractShareCode(message));
  return {language, contentHash, pngBase64};
}

test.each([
  ['pictureAndLink', 5000, {contentHash: CONTENT_HASH, pngBase64: 'png'}],
  ['linkOnly', 500, {contentHash: CONTENT_HASH}],
  ['linkOnly', 5000, {}],
])(
  '%s with an upload of %d ms includes %j',
  async (format, delay, expected) => {
    expect(await runShare(format, delay, async () => 'png')).toEqual({
      language: 'ko',
      ...expected,
    });
  },
);

test('a failed export results in a link without a picture', async () => {
  const exportPicture = () => Promise.reject(new Error('No data'));
  expect(await runShare('pictureAndLink', 0, exportPicture)).toEqual({
    language: 'ko',
  });
});
