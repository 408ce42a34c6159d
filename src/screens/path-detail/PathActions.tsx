import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {startTransition, useOptimistic} from 'react';
import {View} from 'react-native';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useTranslation} from '@/i18n/useTranslation';
import {ActionButton} from './ActionButton';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

/** The switch changes at once, and the misses are computed and rendered in a transition. */
function MissesSwitch({viewModel}: {viewModel: PathDetailViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const {scoringWindow, changeMissesVisibility} = viewModel;
  const [isChecked, setIsChecked] = useOptimistic(Boolean(scoringWindow));
  const toggleMisses =
    changeMissesVisibility &&
    (() =>
      startTransition(() => {
        setIsChecked(!isChecked);
        changeMissesVisibility(!isChecked);
      }));
  return (
    <ActionButton
      role="switch"
      aria-checked={isChecked}
      label={t('playback.misses')}
      onPress={toggleMisses}
      style={[styles.fill, isChecked && styles.selectedButton]}
    />
  );
}

/** Misses and Next shot, between the adjacent paths or, for an adjusted shot, beside Reset. */
export function PathActions({viewModel}: {viewModel: PathDetailViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const {
    editor: {isEdited},
    adjacentPaths,
    isConcealed,
  } = viewModel;
  useTapGuard(isEdited);

  function renderPathButton(direction: 'previous' | 'next') {
    const path = adjacentPaths?.[direction];
    const action = t(`playback.${direction}Path`);
    return (
      adjacentPaths &&
      !isEdited && (
        <ActionButton
          aria-label={path ? `${action}: ${path.rank}` : action}
          icon={direction === 'next' ? ChevronRight : ChevronLeft}
          label={path && String(path.rank)}
          onPress={path && (() => viewModel.selectPath(path))}
          style={[
            styles.pathButton,
            direction === 'next' && styles.reversedRow,
          ]}
        />
      )
    );
  }

  return (
    <View style={styles.buttonRow}>
      {renderPathButton('previous')}
      {isEdited && (
        <ActionButton
          label={t('playback.reset')}
          onPress={viewModel.resetShot}
          style={styles.fill}
        />
      )}
      <MissesSwitch viewModel={viewModel} />
      <ActionButton
        label={t('playback.nextShot')}
        onPress={isConcealed ? undefined : viewModel.openNextShot}
        style={styles.fill}
      />
      {renderPathButton('next')}
    </View>
  );
}
