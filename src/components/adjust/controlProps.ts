import type {PlayerLayout} from '@/domain/layout';
import type {EditedShot} from './draftStore';
import type {ShotEditor} from './useShotEditor';

export const CONTROL_NAMES = ['hit', 'tip', 'speed'] as const;
export type ControlName = (typeof CONTROL_NAMES)[number];

export interface ControlProps {
  layout: PlayerLayout;
  editor: ShotEditor;
  /** The draft if there is one, otherwise the committed shot. */
  shot: EditedShot;
  /** Whether the values that score are marked. */
  hasScoringMarks: boolean;
}
