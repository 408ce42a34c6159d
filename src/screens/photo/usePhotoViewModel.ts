import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useGoBack} from '@/components/ui/useGoBack';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectTableLayout} from '@/data/table/selectTableLayout';
import {photoBallsPlaced} from '@/data/table/tableSlice';
import type {PlayerLayout} from '@/domain/layout';
import {createPhotoLayout} from '@/domain/placement/photoLayout';
import {useServices} from '@/services/ServicesContext';
import {useAppNavigation} from '@/features/navigation/routes';
import {useCameraPermission} from './useCameraPermission';

type PhotoStatus = 'ready' | 'detecting' | 'notFound' | 'unreadable';

export type PhotoViewModel = ReturnType<typeof usePhotoViewModel>;

export function usePhotoViewModel() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const returnToTable = useGoBack();
  const dispatch = useAppDispatch();
  const {ballDetector, photoPicker} = useServices();
  const layout = useAppSelector(selectTableLayout);
  const camera = useCameraPermission();
  const [status, setStatus] = useState<PhotoStatus>('ready');
  const [detectedLayout, setDetectedLayout] = useState<PlayerLayout | null>(
    null,
  );
  const isPickerOpen = useRef(false);
  // Cancel cannot stop the detector's thread; a new id discards its result.
  const currentDetectionId = useRef(0);

  // An incoming link can cover this screen, so the result is applied only while it has focus.
  useEffect(() => {
    if (detectedLayout && isFocused) {
      dispatch(photoBallsPlaced(detectedLayout));
      navigation.goBack();
    }
  }, [detectedLayout, isFocused, dispatch, navigation]);

  async function detectLayout(imageBase64: string) {
    const detectionId = ++currentDetectionId.current;
    setStatus('detecting');
    const photoLayout = await ballDetector
      .detectBalls({
        imageBase64,
        game: layout.game,
        tableSize: layout.tableSize,
      })
      .then(result =>
        'balls' in result ? createPhotoLayout(layout, result.balls) : null,
      )
      .catch(() => null);
    if (detectionId !== currentDetectionId.current) {
      return;
    }
    if (photoLayout) {
      setDetectedLayout(photoLayout);
    } else {
      setStatus('notFound');
    }
  }

  async function placeFromPhoto(pickPhoto: () => Promise<string | null>) {
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    const imageBase64 = await pickPhoto().catch(() => setStatus('unreadable'));
    isPickerOpen.current = false;
    if (imageBase64) {
      await detectLayout(imageBase64);
    }
  }

  function cancelDetection() {
    currentDetectionId.current++;
    setStatus('ready');
  }

  return {
    ...camera,
    game: layout.game,
    status,
    takePhoto: () => placeFromPhoto(() => photoPicker.takePhoto()),
    choosePhoto: () => placeFromPhoto(() => photoPicker.choosePhoto()),
    cancelDetection,
    returnToTable,
  };
}
