import {encodeShareCode} from '@/domain/share/shareCode';
import {createShot} from '@/engine/notation/grids';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {composeShare} from '../composeShare';

const layout = {
  game: '4ball',
  tableSize: 'small',
  cueColor: 'white',
  balls: getStartingBalls('4ball', 'small'),
};
const services = {backend: null, network: {isOnline: async () => true}};
const layoutLink = `caromline://layout/${encodeShareCode({layout})}`;

test('a picture that cannot be exported leaves the link', async () => {
  const exportPicture = () => Promise.reject(new Error('No data'));
  expect(await composeShare(services, {layout}, exportPicture)).toEqual({
    message: layoutLink,
  });
});

test('a safety is in the picture but not in the link', async () => {
  const shot = createShot(90, {tipX: 0, tipY: 0, speed: 1});
  const content = {layout, path: {shotPattern: 'safety', rank: 0, shot}};
  const exportPicture = jest.fn().mockResolvedValue('AAAA');
  expect(await composeShare(services, content, exportPicture)).toEqual({
    message: layoutLink,
    pngBase64: 'AAAA',
  });
  expect(exportPicture).toHaveBeenCalledWith(content);
});
