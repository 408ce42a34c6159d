import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {
  ADAPTIVE_EXTENT_UNITS,
  BACKGROUND,
  createSvg,
  ICON_EXTENT_UNITS,
  MARK,
  MONOCHROME_MARK,
} from './artwork';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Caromline/Images.xcassets';

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ADAPTIVE_LAYERS = {
  background: BACKGROUND,
  foreground: MARK,
  monochrome: MONOCHROME_MARK,
};
const LEGACY_ICON_DP = 48;
const PLAY_STORE_ICON_PIXELS = 512;
const IOS_ICON_PIXELS = 1024;
const LAUNCH_MARK_POINTS = 200;

const ICON = BACKGROUND + MARK;
/** Launchers before Android 8 do not mask an icon. */
const LEGACY_ICON = `
  <clipPath id="outline"><circle r="${ICON_EXTENT_UNITS / 2}"/></clipPath>
  <g clip-path="url(#outline)">${ICON}</g>`;

function renderImage(
  content: string,
  pixelSize: number,
  extent = ICON_EXTENT_UNITS,
): Sharp {
  return sharp(Buffer.from(createSvg(content, extent, pixelSize)));
}

async function writeImage(image: Sharp, outputPath: string) {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeCatalogIndex(directory: string, images: object[]) {
  const index = {images, info: {author: 'xcode', version: 1}};
  await writeFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(index, null, 2)}\n`,
  );
}

async function writeAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const pathPrefix = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
    await writeImage(
      renderImage(LEGACY_ICON, LEGACY_ICON_DP * scale),
      `${pathPrefix}.png`,
    );
    for (const [layerName, content] of Object.entries(ADAPTIVE_LAYERS)) {
      await writeImage(
        renderImage(
          content,
          ADAPTIVE_EXTENT_UNITS * scale,
          ADAPTIVE_EXTENT_UNITS,
        ),
        `${pathPrefix}_${layerName}.png`,
      );
    }
  }
  await writeImage(
    renderImage(ICON, PLAY_STORE_ICON_PIXELS),
    'android/app/src/main/ic_launcher-playstore.png',
  );
}

/** Xcode derives every other size from this image. The App Store rejects an alpha channel. */
async function writeIosIcon() {
  const directory = `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  await writeImage(
    renderImage(ICON, IOS_ICON_PIXELS).removeAlpha(),
    `${directory}/${filename}`,
  );
  await writeCatalogIndex(directory, [
    {
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${IOS_ICON_PIXELS}x${IOS_ICON_PIXELS}`,
    },
  ]);
}

async function writeIosLaunchMark() {
  const directory = `${IOS_CATALOG_DIRECTORY}/LaunchMark.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `LaunchMark@${scale}x.png`;
    await writeImage(
      renderImage(MARK, LAUNCH_MARK_POINTS * scale),
      `${directory}/${filename}`,
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await writeCatalogIndex(directory, images);
}

writeAndroidIcons();
writeIosIcon();
writeIosLaunchMark();
