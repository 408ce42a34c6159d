import {useState} from 'react';
import {usePlayback} from '@/components/playback/usePlayback';
import {
  explainMisses,
  type MissExplanation,
} from '@/domain/playback/missExplanation';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';

export function usePathDetailViewModel(params: RouteParams['PathDetail']) {
  const {layout, path} = params;
  const navigation = useAppNavigation();
  /** Present while the misses are shown. */
  const [missExplanation, setMissExplanation] = useState<MissExplanation>();
  return {
    playback: usePlayback(layout, path),
    missExplanation,
    toggleMisses: () =>
      setMissExplanation(
        missExplanation || 'isSafety' in path
          ? undefined
          : explainMisses(layout, path),
      ),
    openPractice: () =>
      'rating' in path && navigation.navigate('Practice', {...params, path}),
  };
}
