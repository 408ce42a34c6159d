import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/theme/tokens';
import {AppText} from './AppText';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <AppText role="heading" size="heading" bold>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.xs, paddingVertical: SPACING.xs},
});
