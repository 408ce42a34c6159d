import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {TrailLine} from '@/components/playback/TrailLine';
import type {PlaybackScene} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import type {MissExplanation} from '@/domain/playback/missExplanation';
import {
  describeMiss,
  describeScoringWindow,
} from '@/i18n/advice/describeScoringWindow';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {styles} from './styles';

/** The two misses differ by pattern as well as by colour. */
const DASH_PATTERNS = ['1 4', '7 5'];

interface MissesProps {
  scene: PlaybackScene;
  explanation: MissExplanation;
}

export function MissLines({scene, explanation}: MissesProps) {
  const {colors} = useTheme();
  return explanation.misses.map(({trail, endTime, endIndex: index}) => (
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

export function MissLegend({scene, explanation}: MissesProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <AppText size="small" bold>
        {describeScoringWindow(t, scene.path, explanation.scoringWindow)}
      </AppText>
      <View style={styles.legend}>
        {explanation.misses.map(({shot, endIndex: index}) => (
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
            <AppText size="small">{describeMiss(t, shot, index)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}
