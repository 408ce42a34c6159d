import {Pressable, StyleSheet} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {toScreenPoint, type Viewport} from '@/domain/diagram/geometry';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {BALL_RADIUS} from '@/engine/table/dimensions';
import type {BallPosition} from '@/engine/table/types';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '@/theme/tokens';
import {PositionedView} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';
import type {TableZoom} from '../zoom/useTableZoom';

const TARGET_SIZE = {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE};
const TAG_SIZE = {width: 92, height: 18};

interface BallTargetProps {
  layout: PlayerLayout;
  ball: BallPosition;
  tableZoom: TableZoom;
  isUnconfirmed: boolean;
  /** Absent on a locked table. */
  onActivate?: () => void;
}

/** A ball for screen readers and keyboards, and its "check position" tag. Touches pass through it. */
export function BallTarget({
  layout,
  ball,
  tableZoom: {frame, viewport},
  isUnconfirmed,
  onActivate,
}: BallTargetProps) {
  const t = useTranslation();
  const styles = useStyles();
  const radius = BALL_RADIUS[layout.game];
  const label = [
    t(`common.ball.${getBallColor(ball.id, layout.cueColor)}`),
    ball.id === 'cue' && t('table.myBall'),
    describePosition(t, ball, layout.tableSize),
    isUnconfirmed && t('table.checkPosition'),
  ]
    .filter(Boolean)
    .join(', ');

  const getBallCenter = (currentViewport: Viewport) => {
    'worklet';
    return toScreenPoint(ball, currentViewport);
  };
  const getTagCenter = (currentViewport: Viewport) => {
    'worklet';
    const {x, y} = getBallCenter(currentViewport);
    const halfWidth = TAG_SIZE.width / 2;
    const insideX = clamp(x, halfWidth, frame.area.width - halfWidth);
    return {
      x: clamp(insideX, x - halfWidth, x + halfWidth),
      y: y + radius * currentViewport.scale + TAG_SIZE.height,
    };
  };

  return (
    <>
      <PositionedView
        size={TARGET_SIZE}
        input={viewport}
        getCenter={getBallCenter}>
        <Pressable
          role={onActivate ? 'button' : 'img'}
          aria-label={label}
          accessibilityHint={onActivate && t('table.moveHint')}
          tabIndex={onActivate ? 0 : -1}
          onPress={onActivate}
          onAccessibilityTap={onActivate}
          style={StyleSheet.absoluteFill}
        />
      </PositionedView>
      {isUnconfirmed && (
        <PositionedView
          aria-hidden
          size={TAG_SIZE}
          input={viewport}
          getCenter={getTagCenter}>
          <AppText
            size="caption"
            color="warning"
            bold
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.tag}>
            {t('table.checkPosition')}
          </AppText>
        </PositionedView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
}));
