import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo} from 'react';
import {View} from 'react-native';
import {PlayButton} from '@/components/playback/PlayButton';
import type {Playback} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import {Card, useCardStyles} from '@/components/ui/Card';
import {armTapGuard} from '@/components/ui/tapGuard';
import {Touchable} from '@/components/ui/Touchable';
import {describeRoute, getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {getRowKey, type RowShot} from './pathList';
import {PathSummary, type PathSummaryProps} from './PathSummary';
import {useStyles} from './styles';

interface VariantsButtonProps {
  variantCount: number;
  isExpanded?: boolean;
  onPress: () => void;
}

function VariantsButton({
  variantCount,
  isExpanded,
  onPress,
}: VariantsButtonProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const Icon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      aria-label={t('results.variants', {count: variantCount})}
      aria-expanded={isExpanded}
      onPress={() => {
        armTapGuard();
        onPress();
      }}
      style={styles.variantsButton}>
      <AppText size="small" color="textSecondary" bold compact>
        +{variantCount}
      </AppText>
      <Icon size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

export interface PathRowProps extends PathSummaryProps {
  isSelected: boolean;
  /** Whether the row was tapped and its path has not opened yet. */
  isOpening: boolean;
  isIndented?: boolean;
  isExpanded?: boolean;
  variantCount?: number;
  playbackStatus: Playback['status'];
  onOpen: (rowShot: RowShot) => void;
  onPlay: (rowKey: string) => void;
  onToggleVariants: (rowKey: string) => void;
}

export const PathRow = memo(function PathRowComponent({
  isSelected,
  isOpening,
  isIndented,
  isExpanded,
  variantCount = 0,
  playbackStatus,
  onOpen,
  onPlay,
  onToggleVariants,
  ...summaryProps
}: PathRowProps) {
  const t = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const {layout, rowShot} = summaryProps;
  const rowKey = getRowKey(rowShot);
  const route = describeRoute(t, layout, rowShot);
  return (
    <Card
      role="group"
      aria-label={route}
      testID="path-row"
      style={[
        styles.pathRow,
        isIndented && styles.indentedRow,
        isSelected && cardStyles.selected,
      ]}>
      <Touchable
        accessibilityHint={route}
        onPress={() => onOpen(rowShot)}
        style={[styles.row, styles.summary]}>
        <PathSummary {...summaryProps} />
      </Touchable>
      <View style={variantCount > 0 && styles.stackedButtons}>
        <PlayButton
          status={playbackStatus}
          busy={isOpening && 'isRefined' in rowShot && !rowShot.isRefined}
          accessibilityHint={getPathTitle(t, rowShot)}
          onPress={() => onPlay(rowKey)}
        />
        {variantCount > 0 && (
          <VariantsButton
            variantCount={variantCount}
            isExpanded={isExpanded}
            onPress={() => onToggleVariants(rowKey)}
          />
        )}
      </View>
    </Card>
  );
});
