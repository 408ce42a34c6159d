import {useDeferredValue, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {InstructionSummary} from '@/components/advice/InstructionSummary';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {armTapGuard} from '@/components/ui/tapGuard';
import {isOpeningLayout} from '@/engine/table/startingSpots';
import {NewDailyLayoutNotice} from '@/features/daily/NewDailyLayoutNotice';
import {TableNotice} from '@/features/table-notice/TableNotice';
import {useTranslation} from '@/i18n/useTranslation';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {LowChanceNote} from './LowChanceNote';
import type {PathGroup} from './pathGroups';
import {getRowKey, type RowShot} from './pathList';
import {PathRow, type PathRowProps} from './PathRow';
import {SeedNote} from './SeedNote';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';
import {useRowPlayback} from './useRowPlayback';

interface PathBrowserProps {
  viewModel: ResultsViewModel;
  selectedShot: RowShot;
  status: ReactNode;
}

/** The selected shot's table and instruction, above the scrolling list of rows. */
export function PathBrowser({
  viewModel,
  selectedShot,
  status,
}: PathBrowserProps) {
  const t = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const {layout, analysis, rankedGroups, nextPageSize} = viewModel;
  const {safety, isChanceLow} = analysis.result;
  const playback = useRowPlayback(layout, selectedShot, viewModel.selectRow);
  const summarizedShot = useDeferredValue(playback.scene.path);
  const isSearching = analysis.status === 'searching';

  function renderRow(rowShot: RowShot, props?: Partial<PathRowProps>) {
    const key = getRowKey(rowShot);
    const isSelected = rowShot === selectedShot;
    return (
      <PathRow
        key={key}
        layout={layout}
        rowShot={rowShot}
        isStopped={viewModel.isStopped}
        isSelected={isSelected}
        isOpening={key === viewModel.openingKey}
        playbackStatus={isSelected ? playback.status : 'paused'}
        onPlay={isSelected ? playback.toggleSelectedRow : playback.playOtherRow}
        onOpen={viewModel.openRow}
        onToggleVariants={viewModel.toggleVariants}
        {...props}
      />
    );
  }

  function renderGroup({path, variants}: PathGroup) {
    const isExpanded = viewModel.expandedKeys.includes(path.routeKey);
    return [
      renderRow(path, {variantCount: variants.length, isExpanded}),
      ...(isExpanded
        ? variants.map(variant => renderRow(variant, {isIndented: true}))
        : []),
    ];
  }

  const firstLongShot =
    !isSearching &&
    !isChanceLow &&
    rankedGroups.find(({isPlayable}) => !isPlayable);
  const longShotHeading = (
    <AppText
      key="longShots"
      size="small"
      color="textSecondary"
      style={styles.sectionLabel}>
      {t('results.longShots')}
    </AppText>
  );

  return (
    <View style={styles.fill}>
      <PlaybackTable scene={playback.scene} style={styles.table} />
      <InstructionSummary layout={layout} shot={summarizedShot} />
      <View style={styles.listArea} {...viewModel.touchHandlers}>
        <ScrollView contentContainerStyle={styles.list}>
          <NewDailyLayoutNotice origin={viewModel.origin} />
          <SeedNote viewModel={viewModel} />
          {viewModel.pinnedGroups.flatMap(renderGroup)}
          <LowChanceNote {...analysis} />
          {safety && renderRow(safety)}
          {status}
          {rankedGroups.flatMap(group => [
            group === firstLongShot && longShotHeading,
            ...renderGroup(group),
          ])}
          {nextPageSize > 0 && !isSearching && (
            <Button
              label={t('results.showMore', {count: nextPageSize})}
              onPress={() => {
                armTapGuard();
                viewModel.showNextPage();
              }}
            />
          )}
          {isOpeningLayout(layout) && (
            <AppText size="small" color="textSecondary" style={styles.note}>
              {t('results.openingRule')}
            </AppText>
          )}
        </ScrollView>
      </View>
      {!isShortScreen && (
        <View style={styles.footer}>
          <TableNotice tableSize={layout.tableSize} />
        </View>
      )}
    </View>
  );
}
