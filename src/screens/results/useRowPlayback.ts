import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {usePlayback} from '@/components/playback/usePlayback';
import type {PlayerLayout} from '@/domain/layout';
import {getRowKey, type RowShot} from './pathList';

function getShotKey(rowShot: RowShot): string {
  return JSON.stringify([getRowKey(rowShot), rowShot.shot]);
}

/** Plays `selectedShot`. When the analysis replaces it, playback stops at the start of the new shot. */
export function useRowPlayback(
  layout: PlayerLayout,
  selectedShot: RowShot,
  selectRow: (rowKey: string) => void,
) {
  // Each result has new path objects. An unchanged shot keeps its scene and continues to play.
  const [sceneShot, setSceneShot] = useState(selectedShot);
  if (getShotKey(sceneShot) !== getShotKey(selectedShot)) {
    setSceneShot(selectedShot);
  }
  const {scene, status, togglePlay, replay, rewind} = usePlayback(
    layout,
    sceneShot,
  );

  const requestedKey = useRef<string>(null);
  const startScene = useEffectEvent(() => {
    if (requestedKey.current === getRowKey(sceneShot)) {
      replay();
    } else {
      rewind();
    }
    requestedKey.current = null;
  });
  useEffect(() => startScene(), [scene]);

  return {
    scene,
    status,
    toggleSelectedRow(rowKey: string) {
      togglePlay();
      selectRow(rowKey);
    },
    playOtherRow: useCallback(
      (rowKey: string) => {
        requestedKey.current = rowKey;
        selectRow(rowKey);
      },
      [selectRow],
    ),
  };
}
