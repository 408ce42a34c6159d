import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PlayerLayout} from '@/domain/layout';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import {getTrailPoints} from '@/domain/playback/trail';
import type {ShotDescription} from '@/engine/notation/describeShot';
import {RADIUS} from '@/theme/tokens';
import {TableThumbnail} from '../diagram/TableThumbnail';
import {TrailLine} from './TrailLine';

interface ShotThumbnailProps {
  layout: PlayerLayout;
  shot: ShotDescription;
  width: number;
}

function arePropsEqual(first: ShotThumbnailProps, second: ShotThumbnailProps) {
  return (
    first.layout === second.layout &&
    first.width === second.width &&
    first.shot.shot === second.shot.shot
  );
}

/** The cue ball's route on a small table, zoomed in when the route is compact. */
export const ShotThumbnail = memo(function ShotThumbnailComponent({
  layout,
  shot,
  width,
}: ShotThumbnailProps) {
  const {cueTrail, routeEndTime} = createShotPlayback(layout, shot);
  const focusPoints = [
    ...getTrailPoints(cueTrail, 0, routeEndTime),
    ...layout.balls.filter(({id}) =>
      shot.contacts.some(({target}) => target === id),
    ),
  ];
  return (
    <View style={styles.frame}>
      <TableThumbnail layout={layout} width={width} focusPoints={focusPoints}>
        <TrailLine
          variant="thin"
          trail={cueTrail}
          cueColor={layout.cueColor}
          endTime={routeEndTime}
        />
      </TableThumbnail>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: RADIUS.sm / 2},
});
