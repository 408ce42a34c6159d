import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {PlayerLayout} from '@/domain/layout';
import {isFailure} from '@/domain/playback/shotPlayback';
import type {Safety, ShotRating} from '@/engine';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {describeDiamonds} from '@/i18n/advice/describeDiamonds';
import {describeOutcome} from '@/i18n/advice/describeOutcome';
import {
  describeChances,
  describeRisks,
  describeSafety,
} from '@/i18n/advice/describeRating';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {Card} from '../ui/Card';
import {AdviceText} from './AdviceText';

interface AdviceCardProps {
  layout: PlayerLayout;
  path: (DescribedShot & {rating?: ShotRating}) | Safety;
  /** Omits everything that depends on where the balls go. */
  isConcealed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Further details, below the others. */
  children?: ReactNode;
}

function Prospects({path}: Pick<AdviceCardProps, 'path'>) {
  const t = useTranslation();
  if ('legalProbability' in path) {
    return (
      <AdviceText size="small" color="textSecondary">
        {describeSafety(t, path)}
      </AdviceText>
    );
  }
  const {rating, outcome} = path;
  if (!rating) {
    return (
      isFailure(path) && (
        <AdviceText size="small" color="warning" bold>
          {describeOutcome(t, outcome)}
        </AdviceText>
      )
    );
  }
  return (
    <View style={styles.chances}>
      <AdviceText size="small" color="textSecondary">
        {describeChances(t, rating)}
      </AdviceText>
      {describeRisks(t, rating).map(risk => (
        <AdviceText key={risk} size="small" color="warning">
          {risk}
        </AdviceText>
      ))}
    </View>
  );
}

/** How to play a shot, in words, with its chances or its failure, and its five-and-half numbers. */
export const AdviceCard = memo(function AdviceCardComponent({
  layout,
  path,
  isConcealed,
  style,
  children,
}: AdviceCardProps) {
  const t = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <Card testID="advice" style={[styles.card, style]}>
      <AdviceText size={isShortScreen ? 'small' : 'body'} bold>
        {getInstructionText(
          t,
          layout,
          isConcealed ? {...path, firstBallId: undefined} : path,
        )}
      </AdviceText>
      {!isConcealed && <Prospects path={path} />}
      {!isConcealed && path.diamonds && (
        <AdviceText
          size={isShortScreen ? 'caption' : 'small'}
          color="textSecondary">
          {describeDiamonds(t, path.diamonds)}
        </AdviceText>
      )}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACING.xs},
  chances: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
