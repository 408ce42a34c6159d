import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

/** The icon of a game or a banner. A symbol shows until it has loaded, and when there is none. */
export function PromotionIcon({uri}: {uri: string | null}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <View aria-hidden style={styles.icon}>
      {uri !== loadedUri && <Gamepad2 size={20} color={colors.textSecondary} />}
      {uri !== null && (
        <Image
          source={{uri}}
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  icon: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
