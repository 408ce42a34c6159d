import type {PlayerLayout} from '@/domain/layout';
import type {ShotEditor} from './useShotEditor';

export const CONTROL_NAMES = ['hit', 'tip', 'speed'] as const;
export type ControlName = (typeof CONTROL_NAMES)[number];

export interface ControlProps {
  layout: PlayerLayout;
  editor: ShotEditor;
  /** Whether the values that score are marked. */
  hasScoringMarks: boolean;
}
