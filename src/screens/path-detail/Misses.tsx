import Play from 'lucide-react-native/icons/play';
import {Fragment} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AdviceText} from '@/components/advice/AdviceText';
import {FailureRing} from '@/components/playback/PathOverlay';
import {TrailLine} from '@/components/playback/TrailLine';
import {Card, useCardStyles} from '@/components/ui/Card';
import {Touchable} from '@/components/ui/Touchable';
import type {PlayerLayout} from '@/domain/layout';
import type {Miss} from '@/domain/playback/missExplanation';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {ScoringWindow} from '@/engine';
import {
  describeMiss,
  describeScoringWindow,
} from '@/i18n/advice/describeScoringWindow';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

/** The two near misses differ by pattern as well as by colour. */
const DASH_PATTERNS = ['1 4', '7 5'];

/** The line of each near miss, and a ring where each miss fails. */
export function MissLines({
  layout,
  misses,
}: {
  layout: PlayerLayout;
  misses: readonly Miss[];
}) {
  const {colors} = useTheme();
  function renderLine({shot}: Miss, index: number) {
    const {cueTrail, routeEndTime} = createShotPlayback(layout, shot);
    return (
      <TrailLine
        testID="miss-path"
        variant="route"
        trail={cueTrail}
        endTime={routeEndTime}
        cueColor={layout.cueColor}
        stroke={colors.misses[index]}
        strokeDasharray={DASH_PATTERNS[index]}
      />
    );
  }
  return misses.map(miss => (
    <Fragment key={miss.cause}>
      {typeof miss.cause === 'number' && renderLine(miss, miss.cause)}
      <FailureRing game={layout.game} outcome={miss.shot.outcome} />
    </Fragment>
  ));
}

interface MissesCardProps {
  viewModel: PathDetailViewModel;
  scoringWindow: ScoringWindow;
}

/** The range that scores, and a button that plays each miss. */
export function MissesCard({
  viewModel: {shot, misses, playedMiss, playMiss},
  scoringWindow,
}: MissesCardProps) {
  const t = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const {colors} = useTheme();
  return (
    <Card testID="misses" style={styles.missesCard}>
      <AdviceText size="small" bold>
        {describeScoringWindow(t, shot, scoringWindow)}
      </AdviceText>
      <View style={styles.missButtons}>
        {misses.map(miss => {
          const {cause} = miss;
          const {title, result} = describeMiss(t, miss, shot.rating!);
          const isSelected = miss === playedMiss;
          return (
            <Touchable
              key={cause}
              role="switch"
              aria-label={`${title}: ${result}`}
              aria-checked={isSelected}
              onPress={() => playMiss(isSelected ? undefined : miss)}
              style={[styles.missButton, isSelected && cardStyles.selected]}>
              <View style={styles.missSymbols}>
                <Play
                  size={FONT_SIZE.caption}
                  color={colors.text}
                  fill={colors.text}
                />
                <Svg width={24} height={12}>
                  {typeof cause === 'number' ? (
                    <Path
                      d="M1 6H23"
                      stroke={colors.misses[cause]}
                      strokeWidth={2}
                      strokeLinecap="round"
                      strokeDasharray={DASH_PATTERNS[cause]}
                    />
                  ) : (
                    <Circle
                      cx={7}
                      cy={6}
                      r={4.5}
                      fill="none"
                      stroke={colors.warning}
                      strokeWidth={1.75}
                    />
                  )}
                </Svg>
              </View>
              <AdviceText size="caption" bold centered>
                {title}
              </AdviceText>
              <AdviceText size="caption" color="textSecondary" centered>
                {result}
              </AdviceText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
