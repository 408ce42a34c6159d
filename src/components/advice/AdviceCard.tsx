import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PlayerLayout} from '@/domain/layout';
import {formatDiamondNumber} from '@/domain/playback/markers';
import type {Path} from '@/engine';
import {DIAMOND_NUMBER_NAMES} from '@/engine/notation/types';
import {describeChances, formatEstimate} from '@/i18n/advice/describePath';
import {getInstruction} from '@/i18n/advice/describeStroke';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';

const KISS_WARNING_PROBABILITY = 0.12;

interface AdviceCardProps {
  layout: PlayerLayout;
  path: Path;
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
  const {diamonds, kissProbability} = path;
  const isSafety = path.shotPattern === 'safety';
  return (
    <Card testID="advice" style={styles.card}>
      <AppText bold>{getInstruction(t, layout, path)}</AppText>
      <AppText size="small" color="textSecondary">
        {isSafety ? t('advice.safetyNote') : describeChances(t, path)}
      </AppText>
      {!isSafety && kissProbability >= KISS_WARNING_PROBABILITY && (
        <AppText size="small" color="warning">
          {t('advice.kissWarning', {estimate: formatEstimate(kissProbability)})}
        </AppText>
      )}
      {diamonds && (
        <AppText size="small" color="textSecondary">
          {t(
            'advice.diamonds',
            Object.fromEntries(
              DIAMOND_NUMBER_NAMES.map(name => [
                name,
                formatDiamondNumber(diamonds, name),
              ]),
            ),
          )}
        </AppText>
      )}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: SPACING.xs}});
