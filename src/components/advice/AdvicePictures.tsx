import {memo} from 'react';
import type {PlaybackScene} from '../playback/usePlayback';
import {HitPicture} from './HitPicture';
import {LiveSpin} from './LiveSpin';
import type {PictureOptions} from './PictureCard';
import {SpeedMeter} from './SpeedMeter';
import {TipPicture} from './TipPicture';

/** The hit, tip, speed and live spin. They share a row or a column that has a size. */
export const AdvicePictures = memo(function AdvicePicturesComponent({
  scene,
  isCompact,
}: PictureOptions & {scene: PlaybackScene}) {
  const {layout, path} = scene;
  return (
    <>
      <HitPicture layout={layout} notation={path} isCompact={isCompact} />
      <TipPicture
        cueColor={layout.cueColor}
        path={path}
        isCompact={isCompact}
      />
      <SpeedMeter speed={path.speed} isCompact={isCompact} />
      <LiveSpin scene={scene} isCompact={isCompact} />
    </>
  );
});
