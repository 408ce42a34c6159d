import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {MAX_CONTENT_WIDTH_POINTS, RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {handleGuardedPress} from './tapGuard';
import {TapShield} from './TapShield';
import {useTapGuard} from './useTapGuard';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Disables closing by a tap on the backdrop, which would discard typed text. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput,
  children,
  footer,
}: SheetProps) {
  const t = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useTapGuard();
  // KeyboardAvoidingView does not detect a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);
  // A modal would otherwise cover the screen that an incoming link opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={event => handleGuardedPress(event, onClose)}
          style={[styles.backdrop, {minHeight: insets.top + SPACING.md}]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, {paddingBottom: insets.bottom}]}>
          <View style={styles.titleRow}>
            <AppText role="heading" size="heading" bold style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  overlay: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {flex: 1, outlineStyle: 'solid', outlineWidth: 0},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_POINTS,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: lineWidth,
    borderBottomWidth: 0,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  title: {flex: 1},
  content: {gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs},
}));
