import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {
  HEADER_HEIGHT_POINTS,
  MIN_TOUCH_SIZE_POINTS,
  RADIUS,
  SPACING,
} from '@/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useGoBack} from './useGoBack';

export interface HeaderProps {
  title: string;
  /** Defaults to Back; null leaves the side empty. */
  leftAction?: ReactNode;
  rightAction?: ReactNode;
}

function BackButton() {
  const t = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
  );
}

export function Header({
  title,
  leftAction = <BackButton />,
  rightAction,
}: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.action}>{leftAction}</View>
      <AppText
        role="heading"
        size="heading"
        bold
        centered
        compact
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{rightAction}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, lineWidth}) => ({
  header: {
    minHeight: HEADER_HEIGHT_POINTS,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.xl,
    borderWidth: lineWidth,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
    boxShadow: `0 0 14px ${colors.glow}`,
  },
  action: {minWidth: MIN_TOUCH_SIZE_POINTS},
  title: {flex: 1},
}));
