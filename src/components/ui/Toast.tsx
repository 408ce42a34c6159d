import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/theme/theme';
import {
  HEADER_HEIGHT_POINTS,
  MIN_TOUCH_SIZE_POINTS,
  RADIUS,
  SPACING,
} from '@/theme/tokens';
import {AppText} from './AppText';

const MIN_DURATION_MILLISECONDS = 2500;
const MILLISECONDS_PER_CHARACTER = 45;
/** Below the header and one row of controls, such as the bar of an opened layout. */
const TOP_OFFSET_POINTS =
  HEADER_HEIGHT_POINTS + MIN_TOUCH_SIZE_POINTS + SPACING.lg;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Returns a function that shows a short message over the current screen. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{message: string} | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setToast(null),
      MIN_DURATION_MILLISECONDS +
        MILLISECONDS_PER_CHARACTER * toast.message.length,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, {top: insets.top + TOP_OFFSET_POINTS}]}>
          <View role="alert" style={styles.toast}>
            <AppText size="small" bold centered>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: lineWidth,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
}));
