import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {CueColor} from '@/domain/layout';
import {
  BALL_RADII_PER_TIP,
  createShot,
  findNearestCueAction,
  isWithinMiscueLimit,
  TIP_POSITIONS,
  TIP_STEP,
  type TipPosition,
} from '@/engine/notation/cueAction';
import type {Point} from '@/engine/table/types';
import {describeTip} from '@/i18n/advice/describeCueAction';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {MIN_TOUCH_SIZE_POINTS, SPACING} from '@/theme/tokens';
import {AdviceText} from '../advice/AdviceText';
import {PICTURE_RADIUS_UNITS} from '../advice/PictureCard';
import {TipTarget} from '../advice/TipPicture';
import {IconButton} from '../ui/IconButton';
import {MeasuredArea} from '../ui/MeasuredArea';
import type {ControlProps} from './controlProps';
import {DragSurface} from './DragSurface';
import {LatestShot} from './LatestShot';
import {useScoringInstructions} from './useScoringInstructions';

/** Larger than a tip is drawn, so that each step is easy to select. */
const DRAG_POINTS_PER_TIP = 28;
const UNITS_PER_TIP = BALL_RADII_PER_TIP * PICTURE_RADIUS_UNITS;
const VIEW_BOX = [-1, -1, 2, 2]
  .map(radii => radii * PICTURE_RADIUS_UNITS)
  .join(' ');

const DIRECTIONS = {
  tipUp: {icon: ArrowUp, x: 0, y: 1},
  tipLeft: {icon: ArrowLeft, x: -1, y: 0},
  tipDown: {icon: ArrowDown, x: 0, y: -1},
  tipRight: {icon: ArrowRight, x: 1, y: 0},
};

function getCircleCenter({tipX, tipY}: TipPosition) {
  return {cx: tipX * UNITS_PER_TIP, cy: -tipY * UNITS_PER_TIP};
}

const MarkedBall = memo(function MarkedBallComponent({
  cueColor,
  scoringTips,
}: {
  cueColor: CueColor;
  scoringTips: readonly TipPosition[];
}) {
  const {colors} = useTheme();
  return (
    <>
      <TipTarget cueColor={cueColor} lineWidthUnits={0.5} />
      {scoringTips.map((tip, index) => (
        <Circle
          key={index}
          testID="scoring-mark"
          {...getCircleCenter(tip)}
          r={1.9}
          fill={colors.success}
          stroke={colors.successSurface}
          strokeWidth={0.6}
        />
      ))}
    </>
  );
});

const TipButtons = memo(function TipButtonsComponent({
  editor,
}: Pick<ControlProps, 'editor'>) {
  const t = useTranslation();
  function renderButton(name: keyof typeof DIRECTIONS) {
    const {icon, x, y} = DIRECTIONS[name];
    const moveTip = ({tipX, tipY}: TipPosition) => ({
      tipX: tipX + x * TIP_STEP,
      tipY: tipY + y * TIP_STEP,
    });
    return (
      <IconButton
        variant="raised"
        icon={icon}
        label={t(`playback.adjust.${name}`)}
        disabled={!isWithinMiscueLimit(moveTip(editor.shot))}
        onPress={() => {
          const tip = moveTip(editor.getLatestShot());
          editor.applyChange(isWithinMiscueLimit(tip) ? tip : {});
        }}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      {renderButton('tipLeft')}
      <View>
        {renderButton('tipUp')}
        {renderButton('tipDown')}
      </View>
      {renderButton('tipRight')}
    </View>
  );
});

/** Moves the tip across the cue ball. */
export function TipControl(props: ControlProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const {layout, editor} = props;
  const {aim, speed} = editor.shot;
  const candidates = useMemo(
    () => TIP_POSITIONS.map(tip => ({...tip, aim, speed})),
    [aim, speed],
  );
  const scoringTips = useScoringInstructions(props, candidates);

  function previewTip(tipX: number, tipY: number) {
    editor.previewChange(
      findNearestCueAction(layout.game, createShot(0, {tipX, tipY, speed})),
    );
  }

  function beginDrag() {
    const {tipX, tipY} = editor.getLatestShot();
    return ({x, y}: Point) =>
      previewTip(
        tipX + x / DRAG_POINTS_PER_TIP,
        tipY - y / DRAG_POINTS_PER_TIP,
      );
  }

  return (
    <View style={styles.row}>
      <MeasuredArea>
        {area => {
          const diameter = Math.min(area.width, area.height);
          const size = {width: diameter, height: diameter};
          const toTips = (position: number) =>
            ((2 * position) / diameter - 1) / BALL_RADII_PER_TIP;
          return (
            <DragSurface
              size={size}
              beginDrag={beginDrag}
              onTap={({x, y}) => previewTip(toTips(x), -toTips(y))}
              onRelease={editor.commitDraft}>
              <Svg {...size} viewBox={VIEW_BOX}>
                <MarkedBall
                  cueColor={layout.cueColor}
                  scoringTips={scoringTips}
                />
                <LatestShot editor={editor}>
                  {shot => (
                    <Circle
                      {...getCircleCenter(shot)}
                      r={3.4}
                      fill={colors.accent}
                      stroke={colors.text}
                      strokeWidth={0.8}
                    />
                  )}
                </LatestShot>
              </Svg>
            </DragSurface>
          );
        }}
      </MeasuredArea>
      <View style={styles.side}>
        <View style={styles.value}>
          <LatestShot editor={editor}>
            {shot => (
              <AdviceText
                testID="control-value"
                size="small"
                bold
                centered
                allowFontScaling={false}>
                {describeTip(t, shot)}
              </AdviceText>
            )}
          </LatestShot>
        </View>
        <TipButtons editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', gap: SPACING.xs},
  side: {width: 3 * MIN_TOUCH_SIZE_POINTS},
  value: {flex: 1, justifyContent: 'center'},
  buttons: {flexDirection: 'row', alignItems: 'center'},
});
