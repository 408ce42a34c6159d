import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '@/components/ui/AppText';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {useStyles} from './styles';

/** A table seen from one end, inside a viewfinder. */
function FramingPicture() {
  const {colors, lineWidth} = useTheme();
  const {rail, cushion, clothCenter, balls} = colors.table;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 240 180"
      style={StyleSheet.absoluteFill}>
      <Path
        d="M82 28H158L216 152H24Z"
        fill={rail}
        stroke={rail}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M85 30H155L204 145H36Z" fill={cushion} />
      <Path d="M87 35H153L195 140H45Z" fill={clothCenter} />
      <Circle cx={136} cy={54} r={3.5} fill={balls.red.base} />
      <Circle cx={98} cy={80} r={4.5} fill={balls.yellow.base} />
      <Circle cx={138} cy={116} r={6} fill={balls.white.base} />
      <Path
        d="M4 28V4H28M212 4H236V28M236 152V176H212M28 176H4V152"
        fill="none"
        stroke={colors.text}
        strokeWidth={2 * lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function FramingHint() {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View aria-hidden style={styles.picture}>
        <FramingPicture />
      </View>
      <AppText role="heading" size="heading" bold centered>
        {t('photo.framingTitle')}
      </AppText>
      <AppText size="small" centered>
        {t('photo.framingHint')}
      </AppText>
      <AppText size="small" color="textSecondary" centered>
        {t('photo.privacy')}
      </AppText>
    </View>
  );
}
