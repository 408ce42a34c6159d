import sharp, {type Sharp} from 'sharp';
import {BALL_RADIUS_MM, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {
  getCrossProduct,
  getNorm,
  scaleVector,
  type Vector3,
} from '@/vision/geometry/homography';
import {DEFAULT_SCENE, type TableScene} from './scene';
import {createRayTracer} from './traceRay';

function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getNorm(vector));
}

/** Ray-traces a table with known ball positions, for tests and benchmarks. */
export function renderTablePhoto(overrides: Partial<TableScene> = {}): Sharp {
  const scene = {...DEFAULT_SCENE, ...overrides};
  const {
    cameraPosition,
    cameraTarget,
    imageWidth: width,
    imageHeight: height,
  } = scene;
  const radius = BALL_RADIUS_MM[scene.game];
  const traceRay = createRayTracer(
    scene,
    TABLE_DIMENSIONS_MM[scene.tableSize],
    [
      ...scene.balls.map(({x, y, color}) => ({
        x,
        y,
        z: radius,
        radius,
        color: scene.ballColors[color],
      })),
      ...scene.obstacles,
    ],
  );
  const forward = normalizeVector({
    x: cameraTarget.x - cameraPosition.x,
    y: cameraTarget.y - cameraPosition.y,
    z: -cameraPosition.z,
  });
  const right = normalizeVector(getCrossProduct(forward, {x: 0, y: 0, z: 1}));
  const down = getCrossProduct(forward, right);
  const center = scaleVector(
    forward,
    scene.focalLength * Math.hypot(width, height),
  );

  const pixels = new Uint8ClampedArray(3 * width * height);
  for (let index = 0; index < width * height; index++) {
    const column = (index % width) - (width - 1) / 2;
    const row = Math.floor(index / width) - (height - 1) / 2;
    const {color, illumination} = traceRay(
      normalizeVector({
        x: center.x + column * right.x + row * down.x,
        y: center.y + column * right.y + row * down.y,
        z: center.z + column * right.z + row * down.z,
      }),
    );
    for (let channel = 0; channel < 3; channel++) {
      pixels[3 * index + channel] = color[channel] * illumination;
    }
  }
  // The blur simulates a lens, and reduces the aliasing of one ray per pixel.
  return sharp(pixels, {raw: {width, height, channels: 3}}).blur(0.7);
}
