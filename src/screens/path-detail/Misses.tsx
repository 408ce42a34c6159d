import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {TrailLine} from '@/components/playback/TrailLine';
import type {PlaybackScene} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import {createMissTrail} from '@/domain/playback/missTrail';
import type {ScoringWindow} from '@/engine/search/scoringWindow';
import {
  describeMisses,
  describeScoringWindow,
} from '@/i18n/advice/describeScoringWindow';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {styles} from './styles';

/** The two misses differ by pattern as well as by colour. */
const DASH_PATTERNS = ['1 4', '7 5'];

interface MissesProps {
  scene: PlaybackScene;
  scoringWindow: ScoringWindow;
}

export function MissLines({scene, scoringWindow}: MissesProps) {
  const {colors} = useTheme();
  const missTrails = useMemo(
    () =>
      scoringWindow.misses.map(({shot}) =>
        createMissTrail(scene.layout, scene, shot),
      ),
    [scene, scoringWindow],
  );
  return missTrails.map(({trail, endTime}, index) => (
    <TrailLine
      key={index}
      testID="miss-path"
      variant="route"
      trail={trail}
      endTime={endTime}
      cueColor={scene.layout.cueColor}
      stroke={colors.misses[index]}
      strokeDasharray={DASH_PATTERNS[index]}
    />
  ));
}

export function MissLegend({scene, scoringWindow}: MissesProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <AppText size="small" bold>
        {describeScoringWindow(t, scene.layout.game, scoringWindow)}
      </AppText>
      <View style={styles.legend}>
        {describeMisses(t, scoringWindow).map((label, index) => (
          <View key={index} style={styles.legend}>
            <Svg width={24} height={4}>
              <Path
                d="M1 2H23"
                stroke={colors.misses[index]}
                strokeWidth={2}
                strokeLinecap="round"
                strokeDasharray={DASH_PATTERNS[index]}
              />
            </Svg>
            <AppText size="small">{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}
