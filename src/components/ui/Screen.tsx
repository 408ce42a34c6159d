import {useDeferredValue, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/theme/theme';
import {MAX_CONTENT_WIDTH_POINTS, SPACING} from '@/theme/tokens';
import {Header, type HeaderProps} from './Header';

interface ScreenFrameProps extends HeaderProps {
  children: ReactNode;
  scrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, header, content and footer. */
export function Screen({
  children,
  scrollable,
  footer,
  ...headerProps
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The header is committed first, so that the transition starts while the content renders.
  const isContentReady = useDeferredValue(true, false);
  const content = isContentReady && children;
  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <View
        aria-busy={!isContentReady}
        style={[styles.column, safeAreaPadding]}>
        <Header {...headerProps} />
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{content}</View>
        )}
        {isContentReady && footer ? (
          <View style={styles.footer}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  fixedContent: {flexShrink: 1, flexBasis: 0},
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
