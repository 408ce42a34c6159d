import {useEffect, useState} from 'react';
import type {PlayerLayout} from '@/domain/layout';
import {dropBall, type MoveResult} from '@/domain/placement/dropBall';
import {stepBall, type BallStep} from '@/domain/placement/stepBall';
import type {BallId, Point} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import {useToast} from '../ui/Toast';

export interface BallEditingOptions {
  layout: PlayerLayout;
  /** A new value resets the zoom and the selection. Change it when `layout` is replaced, not edited. */
  resetKey?: unknown;
  /** Without it the balls are locked. */
  onBallMoved?: (layout: PlayerLayout, ballId: BallId) => void;
}

export type BallEditing = ReturnType<typeof useBallEditing>;

/** The selected ball, and the moves that change `layout` or show why they are rejected. */
export function useBallEditing({
  layout,
  resetKey,
  onBallMoved,
}: BallEditingOptions) {
  const t = useTranslation();
  const showToast = useToast();
  const {haptics} = useServices();
  const [selectedBallId, setSelectedBallId] = useState<BallId | null>(null);
  const selectedBall = layout.balls.find(({id}) => id === selectedBallId);
  useEffect(() => setSelectedBallId(null), [resetKey]);

  /** Returns whether the move is accepted. */
  function applyMove(ballId: BallId, result: MoveResult<PlayerLayout>) {
    if ('rejection' in result) {
      haptics.triggerHaptic('warning');
      showToast(t(`table.rejection.${result.rejection}`));
      return false;
    }
    onBallMoved?.(result.layout, ballId);
    return true;
  }

  return {
    selectedBall,
    selectBall: setSelectedBallId,
    handleStep: (ballId: BallId, step: BallStep) =>
      applyMove(ballId, stepBall(layout, ballId, step)),
    handleDrop(ballId: BallId, point: Point) {
      if (selectedBall) {
        setSelectedBallId(ballId);
      }
      return applyMove(ballId, dropBall(layout, ballId, point));
    },
  };
}
