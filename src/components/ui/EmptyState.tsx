import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {AppText} from './AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** The content of a screen in its empty or error state. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon size={32} color={colors.accentText} />
      </View>
      <AppText role="heading" size="title" bold centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" centered>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  iconDisc: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
}));
