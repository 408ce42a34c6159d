import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PlayerLayout} from '@/domain/layout';
import type {RatedShot, Safety} from '@/engine';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeDiamonds} from '@/i18n/advice/describeDiamonds';
import {
  describeChances,
  describeRisks,
  describeSafety,
} from '@/i18n/advice/describeRating';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';

interface AdviceCardProps {
  layout: PlayerLayout;
  path: DescribedShot | RatedShot | Safety;
  /** Further details, below the others. */
  children?: ReactNode;
}

/** How to play a path, in words, with its chances and its five-and-half numbers. */
export const AdviceCard = memo(function AdviceCardComponent({
  layout,
  path,
  children,
}: AdviceCardProps) {
  const t = useTranslation();
  const risks = 'rating' in path ? describeRisks(t, path.rating) : [];
  return (
    <Card testID="advice" style={styles.card}>
      <AppText bold>{getInstructionText(t, layout, path)}</AppText>
      {('rating' in path || 'isSafety' in path) && (
        <AppText size="small" color="textSecondary">
          {'rating' in path
            ? describeChances(t, path.rating)
            : describeSafety(t, path)}
        </AppText>
      )}
      {risks.length > 0 && (
        <AppText size="small" color="warning">
          {risks.join(' · ')}
        </AppText>
      )}
      {path.diamonds && (
        <AppText size="small" color="textSecondary">
          {describeDiamonds(t, path.diamonds)}
        </AppText>
      )}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: SPACING.xs}});
