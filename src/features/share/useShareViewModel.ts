import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useToast} from '@/components/ui/Toast';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import {useAnalyzer} from '../analysis/useAnalyzer';
import {composeShare} from './composeShare';
import type {PictureContent} from './SharePicture';
import {usePictureExport} from './usePictureExport';

export function useShareViewModel({layout, path}: PictureContent) {
  const t = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const services = useServices();
  const analyzeLayout = useAnalyzer();
  const {exportPicture, hiddenPicture} = usePictureExport();
  const [isSharing, setIsSharing] = useState(false);
  const abortController = useRef<AbortController>(null);

  // Leaving the screen drops the share, so that no sheet opens over another screen.
  useFocusEffect(useCallback(() => () => abortController.current?.abort(), []));

  function findBestPath(signal: AbortSignal) {
    return analyzeLayout(layout, {signal}).then(
      ({result}) => result.paths.at(0) ?? result.safety,
      // The layout is worth sharing without a path too.
      () => undefined,
    );
  }

  async function shareLayout(signal: AbortSignal) {
    const content = {layout, path: path ?? (await findBestPath(signal))};
    if (signal.aborted) {
      return;
    }
    const share = await composeShare(
      services,
      content,
      language,
      exportPicture,
    );
    if (signal.aborted) {
      return;
    }
    if (!share.pngBase64) {
      showToast(t('share.linkOnly'));
    }
    await services.shareSheet.shareContent(share);
  }

  async function startShare() {
    if (abortController.current) {
      return;
    }
    abortController.current = new AbortController();
    setIsSharing(true);
    await shareLayout(abortController.current.signal).catch(() =>
      showToast(t('share.failed')),
    );
    abortController.current = null;
    setIsSharing(false);
  }

  return {isSharing, startShare, hiddenPicture};
}
