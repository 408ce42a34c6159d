import {validateLayout} from '@/engine/table/validateLayout';
import {createPhotoLayout} from '../photoLayout';

const layout = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: [],
};
const white = {color: 'white', x: 100, y: 200};
const yellow = {color: 'yellow', x: 300, y: 400};
const red = {color: 'red', x: 500, y: 600};
const secondRed = {color: 'red', x: 700, y: 800};

test.each([
  ['white', white, yellow],
  ['yellow', yellow, white],
])('keeps %s as the cue ball', (cueColor, cue, opponent) => {
  expect(
    createPhotoLayout({...layout, cueColor}, [red, white, yellow]),
  ).toEqual({
    ...layout,
    cueColor,
    balls: [
      {id: 'cue', x: cue.x, y: cue.y},
      {id: 'obj1', x: 500, y: 600},
      {id: 'obj2', x: opponent.x, y: opponent.y},
    ],
  });
});

test('assigns each red of 4-Ball its own id', () => {
  const {balls} = createPhotoLayout({...layout, game: '4ball'}, [
    red,
    white,
    secondRed,
    yellow,
  ]);
  expect(balls).toContainEqual({id: 'obj1', x: 500, y: 600});
  expect(balls).toContainEqual({id: 'red2', x: 700, y: 800});
});

test('separates balls that overlap each other or a cushion', () => {
  const photoLayout = createPhotoLayout(layout, [
    white,
    {...yellow, x: 120, y: 210},
    {...red, x: 2835},
  ]);
  expect(() => validateLayout(photoLayout)).not.toThrow();
});

test.each([
  ['a missing ball', [white, yellow]],
  ['a surplus ball', [white, yellow, red, secondRed]],
  ['a wrong color', [white, red, secondRed]],
])('returns null for %s', (_, balls) => {
  expect(createPhotoLayout(layout, balls)).toBeNull();
});
