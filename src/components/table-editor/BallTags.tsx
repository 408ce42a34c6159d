import {View, type TextProps} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {positionBallTags} from '@/domain/diagram/ballTags';
import {formatEdgeNumbers} from '@/domain/diagram/edgeRuler';
import {getMiniMapBox} from '@/domain/diagram/zoom';
import {BALL_RADIUS_MM, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {
  BallId,
  BallPosition,
  TableLayout,
  TableSize,
} from '@/engine/table/types';
import {describePosition} from '@/i18n/describePosition';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {PositionedView} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';
import {useAnnouncement} from '../ui/useAnnouncement';
import type {TableZoom} from '../zoom/useTableZoom';
import type {BallDrag} from './useBallDrag';

const TAG_SIZE_POINTS = {width: 86, height: 16};

interface BallTagsProps extends Pick<BallDrag, 'balls'> {
  layout: TableLayout;
  selectedBall?: BallPosition;
  unconfirmedBallIds: readonly BallId[];
  tableZoom: TableZoom;
}

function TagText(textProps: TextProps) {
  const styles = useStyles();
  return (
    <AppText
      {...textProps}
      size="caption"
      color="warning"
      bold
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.tag}
    />
  );
}

function EdgeNumbersText({
  ball,
  tableSize,
}: {
  ball: BallPosition;
  tableSize: TableSize;
}) {
  const description = describePosition(useTranslation(), ball, tableSize);
  useAnnouncement(description);
  return (
    <View accessible role="status" aria-live="polite" aria-label={description}>
      <TagText>
        {formatEdgeNumbers(ball, TABLE_DIMENSIONS_MM[tableSize])}
      </TagText>
    </View>
  );
}

/** Tags the selected ball with its edge numbers, and each other unconfirmed ball with "check position". */
export function BallTags({
  layout: {game, tableSize},
  balls,
  selectedBall,
  unconfirmedBallIds,
  tableZoom: {zoom, viewport},
}: BallTagsProps) {
  const t = useTranslation();
  const ballRadiusMm = BALL_RADIUS_MM[game];
  const taggedBallIds = selectedBall
    ? [...new Set([selectedBall.id, ...unconfirmedBallIds])]
    : unconfirmedBallIds;
  const tagCenters = useDerivedValue(() =>
    positionBallTags(
      {
        balls: balls.value,
        ballRadiusMm,
        taggedBallIds,
        tagSize: TAG_SIZE_POINTS,
        coveredBox:
          zoom.value.factor > 1 ? getMiniMapBox(viewport.value) : undefined,
      },
      viewport.value,
    ),
  );
  return taggedBallIds.map(ballId => (
    <PositionedView<typeof tagCenters.value>
      key={ballId}
      size={TAG_SIZE_POINTS}
      input={tagCenters}
      getCenter={centers => {
        'worklet';
        return centers[ballId] ?? null;
      }}>
      {ballId === selectedBall?.id ? (
        <EdgeNumbersText ball={selectedBall} tableSize={tableSize} />
      ) : (
        <TagText aria-hidden>{t('table.checkPosition')}</TagText>
      )}
    </PositionedView>
  ));
}

const useStyles = createThemedStyles(({colors}) => ({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
}));
