import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getDistance} from '@/engine/table/dimensions';
import {renderTablePhoto} from '../../../dev/tablePhoto/renderTablePhoto';
import {DEFAULT_SCENE} from '../../../dev/tablePhoto/scene';
import {handleDetectRequest} from '../detect';

const request = {game: '3cushion', tableSize: 'large'};
const photo = renderTablePhoto();
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'caromline-detect-'));
});
afterAll(() => rm(directory, {recursive: true}));

async function detectInFile(fileName, content) {
  const imagePath = path.join(directory, fileName);
  await writeFile(imagePath, content);
  return handleDetectRequest({...request, imagePath});
}

test.each([
  ['camera-size.jpg', image => image.resize(3200).jpeg()],
  [
    'stored-mirrored.jpg',
    image => image.flop().withMetadata({orientation: 2}).jpeg(),
  ],
  ['cmyk.jpg', image => image.toColorspace('cmyk').jpeg()],
  ['png-with-wrong-extension.jpg', image => image.toColorspace('rgb16').png()],
])('finds the balls in %s', async (fileName, encodeImage) => {
  const {balls} = await detectInFile(
    fileName,
    await encodeImage(photo.clone()).toBuffer(),
  );
  DEFAULT_SCENE.balls.forEach((expected, index) => {
    expect(balls[index].color).toBe(expected.color);
    expect(getDistance(balls[index], expected)).toBeLessThan(31);
  });
});

test('names the field and value of an invalid request', async () => {
  await expect(handleDetectRequest(request)).rejects.toThrow(
    'imagePath is missing',
  );
  await expect(
    handleDetectRequest({...request, imagePath: 'absent.jpg'}),
  ).rejects.toThrow('imagePath is "absent.jpg"');
  await expect(
    handleDetectRequest({...request, imagePath: 'a.jpg', game: 'pool'}),
  ).rejects.toThrow('game is "pool"');
});

test('rejects a truncated file and another format', async () => {
  const file = await photo.clone().jpeg().toBuffer();
  await expect(
    detectInFile('truncated.jpg', file.subarray(0, file.length / 2)),
  ).rejects.toThrow('truncated.jpg');
  await expect(
    detectInFile('photo.webp', await photo.clone().webp().toBuffer()),
  ).rejects.toThrow('neither JPEG nor PNG');
});
