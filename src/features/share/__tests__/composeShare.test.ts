import {encodeShareCode} from '@/domain/share/shareCode';
import {getStartingBalls} from '@/engine/table/startingSpots';
import {composeShare} from '../composeShare';

const layout = {
  game: '4ball',
  tableSize: 'small',
  cueColor: 'white',
  balls: getStartingBalls('4ball', 'small'),
};
const services = {backend: null, network: {isOnline: async () => true}};
const layoutLink = `caromline://layout/${encodeShareCode({layout, language: 'en'})}`;

test('a picture that cannot be exported leaves the link', async () => {
  const exportPicture = () => Promise.reject(new Error('No data'));
  expect(await composeShare(services, {layout}, 'en', exportPicture)).toEqual({
    message: layoutLink,
  });
});
