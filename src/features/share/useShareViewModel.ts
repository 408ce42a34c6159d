import {useEffect, useRef, useState} from 'react';
import {useToast} from '@/components/ui/Toast';
import {getTaughtSeed} from '@/domain/drills/course';
import type {LayoutOrigin, PlayerLayout} from '@/domain/layout';
import type {SharedShot} from '@/domain/share/shotCode';
import {isSeedPath} from '@/engine';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import {useAnalyzer} from '../analysis/useAnalyzer';
import {composeShare, type ShareFormat} from './composeShare';
import {usePictureExport} from './usePictureExport';

export interface ShareSubject {
  layout: PlayerLayout;
  /** The default is the taught path of a drill `origin`, and otherwise the best path. */
  path?: SharedShot;
  origin?: LayoutOrigin;
}

/** Shares `subject` once. Unmounting cancels a share that has not reached the system's share sheet. */
export function useShareViewModel(
  {layout, path, origin}: ShareSubject,
  onFinished: () => void,
) {
  const t = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const services = useServices();
  const analyzeLayout = useAnalyzer();
  const {exportPicture, hiddenPicture} = usePictureExport();
  const [pendingFormat, setPendingFormat] = useState<ShareFormat>();
  const shotRequest = useRef<Promise<SharedShot | undefined>>(undefined);
  const phase = useRef<'idle' | 'composing' | 'ended'>('idle');

  // The analysis runs while the user chooses a format.
  useEffect(() => {
    const controller = new AbortController();
    shotRequest.current = path
      ? Promise.resolve(path)
      : analyzeLayout(layout, {
          seed: origin && getTaughtSeed(origin, layout.tableSize),
          signal: controller.signal,
        }).then(
          ({result: {paths, safety}}) =>
            paths.find(isSeedPath) ?? paths.at(0) ?? safety,
          // A layout can be shared without a shot.
          () => undefined,
        );
    return () => controller.abort();
  }, [analyzeLayout, layout, origin, path]);

  useEffect(
    () => () => {
      if (phase.current === 'composing') {
        phase.current = 'ended';
        showToast(t('share.cancelled'));
      }
    },
    [showToast, t],
  );

  async function sendShare(format: ShareFormat) {
    const shot = await shotRequest.current;
    const share =
      phase.current === 'composing' &&
      (await composeShare(
        services,
        {layout, language, shot},
        format,
        exportPicture,
      ));
    if (!share || phase.current !== 'composing') {
      return;
    }
    phase.current = 'ended';
    try {
      await services.shareSheet.shareContent(share);
      if (format === 'pictureAndLink' && !share.pngBase64) {
        showToast(t('share.pictureFailed'));
      }
    } catch {
      showToast(t('share.failed'));
    }
    // Not earlier: iOS cannot present its share sheet from a modal that is being dismissed.
    onFinished();
  }

  function startShare(format: ShareFormat) {
    if (phase.current === 'idle') {
      phase.current = 'composing';
      setPendingFormat(format);
      sendShare(format);
    }
  }

  return {pendingFormat, startShare, hiddenPicture};
}
