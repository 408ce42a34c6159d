import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {SPEED_LEVELS} from '@/engine/notation/cueAction';
import {clampValue} from '@/engine/table/clampValue';
import {describeSpeed} from '@/i18n/advice/describeCueAction';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import type {ControlProps} from './controlProps';
import {DragSurface} from './DragSurface';
import {LatestShot} from './LatestShot';
import {SliderFrame} from './SliderFrame';
import {useScoringInstructions} from './useScoringInstructions';

function getClampedLevel(levels: readonly number[], index: number): number {
  return levels[clampValue(Math.floor(index), 0, levels.length - 1)];
}

interface LevelBarProps {
  level: number;
  isFilled: boolean;
  isScoring: boolean;
}

const LevelBar = memo(function LevelBarComponent({
  level,
  isFilled,
  isScoring,
}: LevelBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.level}>
      <View style={styles.barArea}>
        <View
          style={[
            styles.bar,
            isFilled && styles.filledBar,
            {height: `${10 + 18 * level}%`},
          ]}
        />
      </View>
      <View
        testID={isScoring ? 'scoring-mark' : undefined}
        style={[styles.mark, isScoring && styles.scoringMark]}
      />
      <AppText
        size="caption"
        color="textSecondary"
        centered
        allowFontScaling={false}>
        {Number.isInteger(level) ? level : '\u00a0'}
      </AppText>
    </View>
  );
});

/** Selects one of the game's speed levels. */
export function SpeedControl(props: ControlProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {layout, editor} = props;
  const {aim, tipX, tipY} = editor.shot;
  const levels = SPEED_LEVELS[layout.game];
  const candidates = useMemo(
    () => levels.map(speed => ({aim, tipX, tipY, speed})),
    [levels, aim, tipX, tipY],
  );
  const scoringInstructions = useScoringInstructions(props, candidates);

  const [leftButtons, rightButtons] = useMemo(
    () =>
      [-1, 1].map(step => {
        const getAdjacentLevel = (speed: number) =>
          getClampedLevel(levels, levels.indexOf(speed) + step);
        return (
          <IconButton
            variant="raised"
            icon={step < 0 ? Minus : Plus}
            label={t(
              step < 0 ? 'playback.adjust.slower' : 'playback.adjust.faster',
            )}
            disabled={getAdjacentLevel(editor.shot.speed) === editor.shot.speed}
            onPress={() =>
              editor.applyChange({
                speed: getAdjacentLevel(editor.getLatestShot().speed),
              })
            }
          />
        );
      }),
    [levels, editor, t],
  );

  return (
    <SliderFrame
      editor={editor}
      describeValue={shot => describeSpeed(t, layout, shot)}
      leftButtons={leftButtons}
      rightButtons={rightButtons}>
      {size => {
        const previewLevelAt = (x: number) =>
          editor.previewChange({
            speed: getClampedLevel(levels, (levels.length * x) / size.width),
          });
        return (
          <DragSurface
            size={size}
            beginDrag={start =>
              ({x}) =>
                previewLevelAt(start.x + x)
              }
            onTap={({x}) => previewLevelAt(x)}
            onRelease={editor.commitDraft}>
            <View style={styles.levels}>
              <LatestShot editor={editor}>
                {shot =>
                  levels.map(level => (
                    <LevelBar
                      key={level}
                      level={level}
                      isFilled={level <= shot.speed}
                      isScoring={scoringInstructions.some(
                        ({speed}) => speed === level,
                      )}
                    />
                  ))
                }
              </LatestShot>
            </View>
          </DragSurface>
        );
      }}
    </SliderFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  levels: {flex: 1, flexDirection: 'row', paddingTop: SPACING.xxs},
  level: {flex: 1, paddingHorizontal: 2},
  barArea: {flex: 1, justifyContent: 'flex-end'},
  bar: {borderRadius: SPACING.xxs, backgroundColor: colors.track},
  filledBar: {backgroundColor: colors.meter},
  mark: {height: 6, marginTop: SPACING.xxs, borderRadius: RADIUS.pill},
  scoringMark: {backgroundColor: colors.success},
}));
