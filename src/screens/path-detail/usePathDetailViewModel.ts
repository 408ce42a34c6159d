import {useState} from 'react';
import {usePlayback} from '@/components/playback/usePlayback';
import {
  explainMisses,
  type MissExplanation,
} from '@/domain/playback/missExplanation';
import {createInitialInstruction} from '@/domain/adjust/initialInstruction';
import {
  describeInstruction,
  isScoring,
} from '@/engine/skill/describeInstruction';
import {usePlayerRequest} from '@/features/analysis/usePlayerRequest';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';

export function usePathDetailViewModel(params: RouteParams['PathDetail']) {
  const {layout} = params;
  const {profile} = usePlayerRequest(layout);
  const [path] = useState(
    () =>
      params.path ??
      describeInstruction(layout, profile, createInitialInstruction(layout)),
  );
  const navigation = useAppNavigation();
  /** Present while the misses are shown. */
  const [missExplanation, setMissExplanation] = useState<MissExplanation>();
  return {
    playback: usePlayback(layout, path),
    missExplanation,
    toggleMisses: () =>
      setMissExplanation(
        missExplanation || !isScoring(path)
          ? undefined
          : explainMisses(layout, path),
      ),
    openPractice: () =>
      params.path &&
      'rating' in params.path &&
      navigation.navigate('Practice', {...params, path: params.path}),
  };
}
