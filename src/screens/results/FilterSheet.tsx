import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/Chip';
import {BallIcon} from '@/components/diagram/BallIcon';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {getBallColor, type PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {
  FILTER_FIELDS,
  filterGroups,
  getFilterOptions,
  isFilterActive,
  MAX_CUSHION_COUNT,
  type PathFilter,
} from './pathFilter';
import type {PathGroup} from './pathGroups';
import {describeFilter} from './pathLabels';
import {useStyles} from './styles';

interface FilterSheetProps {
  layout: PlayerLayout;
  groups: PathGroup[];
  initialFilter: PathFilter;
  onApply: (filter: PathFilter) => void;
  onClose: () => void;
}

/** Edits a filter. An option that would match no path is disabled. */
export function FilterSheet({
  layout,
  groups,
  initialFilter,
  onApply,
  onClose,
}: FilterSheetProps) {
  const t = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState(initialFilter);
  const countMatches = (option?: PathFilter) =>
    filterGroups(layout.game, groups, {...filter, ...option}).length;

  function applyFilter(newFilter: PathFilter) {
    onApply(newFilter);
    onClose();
  }

  function renderOption(field: keyof PathFilter, option: PathFilter) {
    const isSelected = option[field] === filter[field];
    const {firstBallId, cushionCount} = option;
    const description = describeFilter(t, layout, option);
    const countSuffix =
      cushionCount === MAX_CUSHION_COUNT[layout.game] ? '+' : '';
    return (
      <Chip
        key={option[field]}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={description}
        label={
          cushionCount === undefined ? description : cushionCount + countSuffix
        }
        icon={
          firstBallId && (
            <BallIcon color={getBallColor(firstBallId, layout.cueColor)} />
          )
        }
        disabled={!isSelected && countMatches(option) === 0}
        onPress={() =>
          setFilter({
            ...filter,
            [field]: isSelected ? undefined : option[field],
          })
        }
        style={[styles.chip, isSelected && styles.selectedControl]}
      />
    );
  }

  return (
    <Sheet
      title={t('results.filter.title')}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button
            label={t('results.filter.clear')}
            onPress={() => applyFilter({})}
          />
          <Button
            variant="primary"
            label={
              isFilterActive(filter)
                ? t('results.filter.apply', {count: countMatches()})
                : t('results.filter.showAll')
            }
            onPress={() => applyFilter(filter)}
            style={styles.fill}
          />
        </View>
      }>
      {FILTER_FIELDS.map(field => (
        <View key={field} style={styles.filterField}>
          <AppText role="heading" size="small" color="textSecondary">
            {t(`results.filter.${field}`)}
          </AppText>
          <View style={styles.filterOptions}>
            {getFilterOptions(layout.game, groups, field).map(option =>
              renderOption(field, option),
            )}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
