import {memo} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import type {Box} from '@/domain/diagram/box';
import {centerViewport, toScreenPoint} from '@/domain/diagram/geometry';
import {getTableLineData} from '@/domain/diagram/pathData';
import {getBallColor} from '@/domain/layout';
import {
  CLOSE_UP_SPAN_BALL_RADII,
  createCloseUp,
  type CloseUpBall,
} from '@/domain/playback/closeUp';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {clampValue} from '@/engine/table/clampValue';
import {BALL_RADIUS_MM} from '@/engine/table/dimensions';
import type {Point} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {Ball} from '../diagram/Ball';
import {DiagramCanvas} from '../diagram/DiagramCanvas';
import {TableSurface} from '../diagram/TableSurface';
import {AppText} from '../ui/AppText';
import type {TableZoom} from '../zoom/useTableZoom';
import {GhostBall} from './PathOverlay';
import {TrailLine} from './TrailLine';
import type {PlaybackScene} from './usePlayback';

/** The close-up fades to `MIN_OPACITY` as the cue ball on the table moves this far under it. */
const FADE_DISTANCE_POINTS = 8;
const MIN_OPACITY = 0.2;

/** A ball that moves in true time while it is in the close-up, and is otherwise held at its edge. */
function HeldBall({
  scene: {layout, time},
  ball: {
    trail: {ballId, segments},
    startTime,
    endTime,
  },
}: {
  scene: PlaybackScene;
  ball: CloseUpBall;
}) {
  const heldTime = useDerivedValue(() =>
    clampValue(time.value || endTime, startTime, endTime),
  );
  const position = useDerivedValue<Point>(() =>
    getBallStateAtTime(segments, heldTime.value),
  );
  return (
    <Ball
      testID={`close-up-${ballId}`}
      color={getBallColor(ballId, layout.cueColor)}
      radiusMm={BALL_RADIUS_MM[layout.game]}
      position={position}
    />
  );
}

interface ContactCloseUpProps {
  scene: PlaybackScene;
  tableZoom: TableZoom;
  /** A square in the table's area. */
  box: Box;
}

/** An inset that magnifies the first contact with a ball: the overlap, and how both balls leave. */
export const ContactCloseUp = memo(function ContactCloseUpComponent({
  scene,
  tableZoom,
  box,
}: ContactCloseUpProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {
    layout: {game, cueColor},
    time,
    cueTrail: {segments},
  } = scene;
  const tableViewport = tableZoom.viewport;
  const fadeStyle = useAnimatedStyle(() => {
    const {x, y} = toScreenPoint(
      getBallStateAtTime(segments, time.value),
      tableViewport.value,
    );
    const distance =
      Math.max(Math.abs(x - box.x), Math.abs(y - box.y)) - box.width / 2;
    return {
      opacity: clampValue(1 + distance / FADE_DISTANCE_POINTS, MIN_OPACITY, 1),
    };
  });

  const closeUp = createCloseUp(scene, BALL_RADIUS_MM[game]);
  if (!closeUp) {
    return null;
  }
  const area = {width: box.width, height: box.height};
  const viewport = centerViewport(
    {
      ...tableZoom.frame.fitted,
      area,
      scale: box.width / (CLOSE_UP_SPAN_BALL_RADII * BALL_RADIUS_MM[game]),
    },
    closeUp.center,
  );
  const balls = [closeUp.objectBall, closeUp.cueBall];
  const endOffsets = balls.map(
    ({trail, endTime}) =>
      toScreenPoint(getBallStateAtTime(trail.segments, endTime), viewport).y -
      box.height / 2,
  );
  const areBallsLeavingUpward =
    Math.min(...endOffsets) + Math.max(...endOffsets) < 0;
  const cueTrailColor = colors.table.balls[cueColor].trail;
  return (
    <Animated.View
      aria-hidden
      testID="close-up"
      style={[
        styles.inset,
        area,
        {left: box.x - box.width / 2, top: box.y - box.height / 2},
        fadeStyle,
      ]}>
      <DiagramCanvas size={area} viewport={viewport}>
        <TableSurface />
        <Path
          d={getTableLineData(closeUp.approachOutline, viewport)}
          fill={cueTrailColor}
          fillOpacity={0.16}
        />
        {balls.map(({trail: {ballId}, position}) => (
          <GhostBall
            key={ballId}
            game={game}
            position={position}
            color={colors.table.balls[getBallColor(ballId, cueColor)].trail}
          />
        ))}
        {balls.map(({trail, startTime, endTime}) => (
          <TrailLine
            key={trail.ballId}
            variant="route"
            trail={trail}
            cueColor={cueColor}
            startTime={startTime}
            endTime={endTime}
          />
        ))}
        <HeldBall scene={scene} ball={closeUp.objectBall} />
        <Path
          testID="overlap"
          d={getTableLineData(closeUp.overlapOutline, viewport)}
          fill={cueTrailColor}
          fillOpacity={0.7}
        />
        <HeldBall scene={scene} ball={closeUp.cueBall} />
      </DiagramCanvas>
      <View
        style={[styles.border, areBallsLeavingUpward && styles.titleAtBottom]}>
        <View style={styles.title}>
          <AppText size="caption" allowFontScaling={false} numberOfLines={1}>
            {t('playback.firstContact')}
          </AppText>
        </View>
      </View>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  inset: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
    boxShadow: `0 2px 12px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  border: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    borderRadius: RADIUS.md,
    borderWidth: 1.5 * lineWidth,
    borderColor: colors.text,
  },
  titleAtBottom: {justifyContent: 'flex-end'},
  title: {
    paddingHorizontal: SPACING.xxs,
    margin: 1,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
  },
}));
