import sharp, {type Sharp} from 'sharp';
import {createUniformSampler} from '../datasets/samplers';

export interface PhotoVariant {
  name: string;
  transform(image: Sharp): Sharp | Promise<Sharp>;
  isMirrored?: boolean;
}

type ColorMap = (red: number, green: number, blue: number) => number[];

async function mapColors(image: Sharp, mapColor: ColorMap): Promise<Sharp> {
  const {data, info} = await image
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const output = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index += 3) {
    output.set(mapColor(data[index], data[index + 1], data[index + 2]), index);
  }
  return sharp(output, {raw: info});
}

/** Applies `mapColor` to the blue pixels, fading out towards neutral ones. */
function recolorCloth(image: Sharp, mapColor: ColorMap): Promise<Sharp> {
  return mapColors(image, (...color) => {
    const [red, , blue] = color;
    const weight = Math.min(1, Math.max(0, (4 * (blue - red)) / (blue + 20)));
    return mapColor(...color).map(
      (value, channel) => weight * value + (1 - weight) * color[channel],
    );
  });
}

export function addNoise(image: Sharp, amplitude: number): Promise<Sharp> {
  const random = createUniformSampler(1);
  return mapColors(image, (...color) =>
    color.map(value => value + amplitude * (2 * random() - 1)),
  );
}

async function cropImage(
  image: Sharp,
  leftFraction: number,
  bottomFraction: number,
): Promise<Sharp> {
  const {width, height} = (await image.metadata()).autoOrient;
  const left = Math.round(leftFraction * width);
  return image.extract({
    left,
    top: 0,
    width: width - left,
    height: Math.round((1 - bottomFraction) * height),
  });
}

/** Transforms that simulate other cameras and halls. */
export const PHOTO_VARIANTS: PhotoVariant[] = [
  {name: 'rotated 90°', transform: image => image.rotate(90)},
  {name: 'rotated 12°', transform: image => image.rotate(12)},
  {name: 'mirrored', transform: image => image.flop(), isMirrored: true},
  {
    name: 'scaled to 640 px',
    transform: image => image.resize(640, 640, {fit: 'inside'}),
  },
  {
    name: 'scaled to 2000 px',
    transform: image => image.resize(2000, 2000, {fit: 'inside'}),
  },
  {name: 'cropped', transform: image => cropImage(image, 0.03, 0.05)},
  {name: 'blurred', transform: image => image.blur(1.5)},
  {name: 'noise', transform: image => addNoise(image, 25)},
  {
    name: 'JPEG quality 30',
    transform: async image => sharp(await image.jpeg({quality: 30}).toBuffer()),
  },
  {name: 'underexposed', transform: image => image.linear(0.5)},
  {name: 'overexposed', transform: image => image.linear(1.4)},
  {
    name: 'warm light',
    transform: image => image.linear([1.2, 1, 0.75], [0, 0, 0]),
  },
  {
    name: 'cool light',
    transform: image => image.linear([0.8, 1, 1.2], [0, 0, 0]),
  },
  {
    name: 'green cloth',
    transform: image =>
      recolorCloth(image, (red, green, blue) => [
        0.7 * red,
        0.7 * blue,
        0.7 * green,
      ]),
  },
  {
    name: 'grey cloth',
    transform: image =>
      recolorCloth(image, (...color) =>
        color.map(
          value =>
            0.15 * value +
            0.85 * (0.3 * color[0] + 0.55 * color[1] + 0.15 * color[2]),
        ),
      ),
  },
];
