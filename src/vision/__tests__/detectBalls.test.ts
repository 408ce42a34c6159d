import {getDistance, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {renderTablePhoto} from '../../../dev/tablePhoto/renderTablePhoto';
import {DEFAULT_SCENE, NEIGHBOR_OFFSET_MM} from '../../../dev/tablePhoto/scene';
import {detectBalls} from '../detectBalls';

/** One ball radius. */
const TOLERANCE_MM = 31;
const {length, width} = TABLE_DIMENSIONS_MM.large;
const [white, yellow, red] = DEFAULT_SCENE.balls;
const neighborBalls = DEFAULT_SCENE.balls.map(ball => ({
  ...ball,
  y: ball.y + NEIGHBOR_OFFSET_MM,
}));
const cornerView = {
  cameraPosition: {x: -900, y: -900, z: 1000},
  cameraTarget: {x: 1100, y: 600},
};

function createBalls(...positions) {
  const colors = ['white', 'yellow', 'red', 'red'];
  return positions.map(([x, y], index) => ({color: colors[index], x, y}));
}

async function detectInScene(overrides, transformImage = image => image) {
  const scene = {...DEFAULT_SCENE, imageHeight: 540, ...overrides};
  const file = await transformImage(renderTablePhoto(scene))
    .jpeg({quality: 90})
    .toBuffer();
  return detectBalls({...scene, imageBase64: file.toString('base64')});
}

function expectBalls(result, expectedBalls) {
  expect(result).toEqual({balls: expectedBalls.map(() => expect.anything())});
  for (const expected of expectedBalls) {
    const distances = result.balls
      .filter(({color}) => color === expected.color)
      .map(ball => getDistance(ball, expected));
    expect(Math.min(...distances)).toBeLessThan(TOLERANCE_MM);
  }
}

test.each([
  ['from an end', {}],
  [
    'from a corner, beside a table with balls',
    {...cornerView, balls: [...DEFAULT_SCENE.balls, ...neighborBalls]},
  ],
  [
    'from above',
    {
      cameraPosition: {x: 1420, y: 700, z: 2600},
      cameraTarget: {x: 1420, y: 710},
    },
  ],
  [
    'from a broadcast camera, where the long side looks the shorter',
    {
      cameraPosition: {x: -5000, y: 710, z: 2600},
      cameraTarget: {x: 1300, y: 710},
      focalLength: 2.2,
    },
  ],
  [
    'with two corners out of frame',
    {cameraPosition: {x: -600, y: 710, z: 800}, cameraTarget: {x: 650, y: 710}},
  ],
  [
    'on green cloth with pale rails',
    {clothColor: [30, 135, 80], railColor: [205, 175, 135]},
  ],
  [
    'on grey cloth with black rails',
    {clothColor: [128, 134, 142], railColor: [32, 32, 34]},
  ],
  ['on a floor of the color of the cloth', {floorColor: [45, 100, 190]}],
  [
    'against the near, far and side cushions',
    {balls: createBalls([31, 900], [2809, 300], [1500, 1389])},
  ],
  [
    'half occluded in the nearest corner',
    {...cornerView, balls: createBalls([31, 31], [900, 31], [800, 700])},
  ],
  [
    'when all three touch',
    {balls: createBalls([1000, 700], [1054, 669], [1054, 731])},
  ],
  [
    'when one partly occludes another',
    {balls: createBalls([1000, 700], [1065, 715], [2000, 300])},
  ],
  [
    'of 4-Ball on Small, with touching reds',
    {
      game: '4ball',
      tableSize: 'small',
      balls: createBalls([500, 900], [1900, 300], [1100, 560], [1100, 626]),
    },
  ],
  [
    'of 4-Ball on Medium',
    {
      ...cornerView,
      game: '4ball',
      tableSize: 'medium',
      balls: createBalls([2200, 1000], [400, 300], [900, 1100], [1700, 200]),
    },
  ],
  [
    'despite chalk and a player at the rail',
    {
      obstacles: [
        {x: 500, y: -55, z: 52, radius: 17, color: [215, 35, 45]},
        {x: 1500, y: -120, z: 150, radius: 230, color: [20, 20, 25]},
      ],
    },
  ],
])('finds the balls %s', async (_, scene) => {
  const ownBalls = (scene.balls ?? DEFAULT_SCENE.balls).filter(
    ({y}) => y < width,
  );
  expectBalls(await detectInScene(scene), ownBalls);
});

test.each([
  [31, [255, 150, 35], [255, 252, 50]],
  [39, [255, 185, 65], [255, 235, 80]],
  [50, [340, 260, 50], [340, 340, 70]],
])(
  'distinguishes an overexposed red ball of hue %d° from the yellow ball',
  async (_, redColor, yellowColor) => {
    const ballColors = {
      white: [255, 255, 255],
      yellow: yellowColor,
      red: redColor,
    };
    expectBalls(await detectInScene({ballColors}), DEFAULT_SCENE.balls);
  },
);

test("maps the photographer's end to x = 0 without mirroring", async () => {
  const result = await detectInScene({
    cameraPosition: {x: length + 1100, y: 600, z: 1000},
    cameraTarget: {x: 1900, y: 700},
  });
  expectBalls(
    result,
    DEFAULT_SCENE.balls.map(({color, x, y}) => ({
      color,
      x: length - x,
      y: width - y,
    })),
  );
});

test.each([
  ['upside down', image => image.rotate(180)],
  ['tilted', image => image.rotate(20)],
  ['in dim, warm light', image => image.linear([0.7, 0.58, 0.42], [0, 0, 0])],
  ['in cool light', image => image.linear([0.78, 1, 1.2], [0, 0, 0])],
])('finds the same layout in a photo %s', async (_, transformImage) => {
  expectBalls(await detectInScene({}, transformImage), DEFAULT_SCENE.balls);
});

test.each([
  [
    'an empty table beside one with balls',
    {...cornerView, balls: neighborBalls},
    /not all found/,
  ],
  [
    'red chalk in place of the red ball',
    {
      balls: [white, yellow],
      obstacles: [{x: 400, y: -20, z: 54, radius: 17, color: [210, 30, 50]}],
    },
    /not all found/,
  ],
  [
    'two reds and no yellow',
    {balls: [white, {...yellow, color: 'red'}, red]},
    /not all found/,
  ],
  [
    'two yellows and no red',
    {balls: [white, yellow, {...red, color: 'yellow'}]},
    /not all found/,
  ],
  ['three balls in 4-Ball', {game: '4ball'}, /not all found/],
  [
    'four balls in 3-Cushion',
    {balls: [white, yellow, red, {...red, x: 900, y: 1100}]},
    /more than one/,
  ],
  [
    'a table whose near cushion is out of frame',
    {cameraTarget: {x: 1700, y: 700}, focalLength: 1.1},
    /no table/,
  ],
  ['a floor', {cameraTarget: {x: -3000, y: 0}}, /no table/],
])('rejects %s', async (_, scene, message) => {
  expect(await detectInScene(scene)).toEqual({
    error: expect.stringMatching(message),
  });
});

test.each([
  [1, 1],
  [960, 2],
])('finds no table in %d x %d pixels', async (imageWidth, imageHeight) => {
  expect(await detectInScene({imageWidth, imageHeight})).toEqual({
    error: expect.stringMatching(/no table/),
  });
});

test.each(['', 'abc', 'bm90IGEgcGhvdG8gYXQgYWxs'])(
  'returns an error for the file %j',
  imageBase64 => {
    expect(detectBalls({...DEFAULT_SCENE, imageBase64})).toEqual({
      error: expect.stringMatching(/cannot be read/),
    });
  },
);
