import {useState} from 'react';
import {usePlayback} from '@/components/playback/usePlayback';
import {
  findScoringWindow,
  type ScoringWindow,
} from '@/engine/search/scoringWindow';
import {useAppNavigation, type RouteParams} from '../routes';

export function usePathDetailViewModel(params: RouteParams['PathDetail']) {
  const {layout, path} = params;
  const navigation = useAppNavigation();
  /** Present while the misses are shown. */
  const [scoringWindow, setScoringWindow] = useState<ScoringWindow>();
  return {
    playback: usePlayback(layout, path),
    scoringWindow,
    toggleMisses: () =>
      setScoringWindow(
        scoringWindow ? undefined : findScoringWindow(layout, path),
      ),
    openPractice: () => navigation.navigate('Practice', params),
  };
}
