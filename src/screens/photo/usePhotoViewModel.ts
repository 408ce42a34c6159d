import {useRef, useState} from 'react';
import {useGoBack} from '@/components/ui/useGoBack';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectTableLayout} from '@/data/table/selectTableLayout';
import {photoBallsPlaced} from '@/data/table/tableSlice';
import {createPhotoLayout} from '@/domain/photoLayout';
import {useServices} from '@/services/ServicesContext';
import {useAppNavigation} from '@/features/navigation/routes';
import {useCameraPermission} from './useCameraPermission';

type PhotoStatus = 'ready' | 'detecting' | 'notFound' | 'unreadable';

export type PhotoViewModel = ReturnType<typeof usePhotoViewModel>;

export function usePhotoViewModel() {
  const navigation = useAppNavigation();
  const returnToTable = useGoBack();
  const dispatch = useAppDispatch();
  const {ballDetector, photoPicker} = useServices();
  const layout = useAppSelector(selectTableLayout);
  const camera = useCameraPermission();
  const [status, setStatus] = useState<PhotoStatus>('ready');
  const isPickerOpen = useRef(false);
  // Cancel cannot stop the detector's thread; a new id discards its result.
  const currentDetectionId = useRef(0);

  async function placeDetectedBalls(imageBase64: string) {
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
    if (detectionId !== currentDetectionId.current || !navigation.isFocused()) {
      return;
    }
    if (photoLayout) {
      dispatch(photoBallsPlaced(photoLayout));
      returnToTable();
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
      await placeDetectedBalls(imageBase64);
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
