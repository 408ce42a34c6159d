import {
  startTransition,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {ScrollView} from 'react-native';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {usePlayback} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import type {PlayerLayout} from '@/domain/layout';
import type {Path, Safety} from '@/engine';
import {useTranslation} from '@/i18n/useTranslation';
import {PathRow} from './PathRow';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

interface PathBrowserProps {
  layout: PlayerLayout;
  viewModel: ResultsViewModel;
  selectedPath: Path | Safety;
  header: ReactNode;
}

/** The ranked rows, under the table on which each one plays. */
export function PathBrowser({
  layout,
  viewModel,
  selectedPath,
  header,
}: PathBrowserProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {shownPaths, nextPageSize, playedPath, setPlayedPath} = viewModel;
  const {safety} = viewModel.analysis.result;
  // The table takes a played path at once, and the rest of the screen follows.
  const [animatedPath, setAnimatedPath] = useState<Path | Safety>();
  const {scene, status, togglePlay, replay} = usePlayback(
    layout,
    animatedPath ?? selectedPath,
  );

  const playPath = useCallback(
    (path: Path | Safety) => {
      scene.time.set(0);
      setAnimatedPath(path);
      startTransition(() => setPlayedPath(path));
    },
    [scene.time, setPlayedPath],
  );
  // The clock starts once the table has the new path, so that no frame of the old one plays.
  useEffect(() => animatedPath && replay(), [animatedPath, replay]);

  const renderRow = (path: Path | Safety) => (
    <PathRow
      key={'routeKey' in path ? path.routeKey : 'safety'}
      layout={layout}
      path={path}
      isSelected={path === selectedPath}
      playbackStatus={path === playedPath ? status : 'paused'}
      onPlay={path === playedPath ? togglePlay : playPath}
      onOpen={viewModel.openPath}
      onPressChange={viewModel.setIsRowPressed}
    />
  );

  return (
    <>
      <PlaybackTable scene={scene} style={styles.table} />
      <ScrollView contentContainerStyle={styles.list}>
        {header}
        {shownPaths.map(renderRow)}
        {nextPageSize > 0 && (
          <Button
            label={t('results.showMore', {count: nextPageSize})}
            onPress={viewModel.showNextPage}
          />
        )}
        {safety && shownPaths.length > 0 && (
          <AppText size="small" color="warning">
            {t('results.unlikely')}
          </AppText>
        )}
        {safety && renderRow(safety)}
      </ScrollView>
      <AppText size="caption" color="textSecondary" centered compact>
        {t('results.notice')}
      </AppText>
    </>
  );
}
