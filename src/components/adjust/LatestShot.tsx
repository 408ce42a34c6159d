import type {ReactNode} from 'react';
import {useDraft, type EditedShot} from './draftStore';
import type {ShotEditor} from './useShotEditor';

interface LatestShotProps {
  editor: ShotEditor;
  children: (shot: EditedShot) => ReactNode;
}

/** Renders the draft, or else the committed shot. Wrap only what changes, since it renders at each step of a drag. */
export function LatestShot({editor, children}: LatestShotProps) {
  return children(useDraft(editor.draftStore) ?? editor.shot);
}
