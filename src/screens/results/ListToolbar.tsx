import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/Chip';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {TableNotice} from '@/features/table-notice/TableNotice';
import {useTranslation} from '@/i18n/useTranslation';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {FilterSheet} from './FilterSheet';
import {isFilterActive} from './pathFilter';
import {describeFilter} from './pathLabels';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

export function ListToolbar({viewModel}: {viewModel: ResultsViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {layout, groups, filter, handicap} = viewModel;
  const isFiltered = isFilterActive(filter);
  // A short screen has no room for the notice below the list.
  const tableNotice = useIsShortScreen() && (
    <TableNotice tableSize={layout.tableSize} />
  );
  const ownShotButton = (
    <Chip
      label={t('playback.tryMyself')}
      onPress={viewModel.openOwnShot}
      style={styles.chip}
    />
  );
  if (groups.length === 0) {
    return (
      <View testID="results-toolbar">
        {ownShotButton}
        {tableNotice}
      </View>
    );
  }
  return (
    <View testID="results-toolbar" style={[styles.status, styles.row]}>
      <View style={styles.fill}>
        {tableNotice && !isFiltered ? (
          tableNotice
        ) : (
          <AppText
            size="small"
            color={isFiltered ? 'text' : 'textSecondary'}
            compact>
            {isFiltered
              ? describeFilter(t, layout, filter)
              : t('results.rankedFor', {handicap})}
          </AppText>
        )}
      </View>
      {ownShotButton}
      <IconButton
        variant="raised"
        icon={ListFilter}
        label={t('results.filter.title')}
        onPress={() => setIsSheetOpen(true)}
        style={isFiltered && styles.selectedControl}
      />
      {isSheetOpen && (
        <FilterSheet
          layout={layout}
          groups={groups}
          initialFilter={filter}
          onApply={viewModel.setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
