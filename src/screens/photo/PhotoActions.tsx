import Camera from 'lucide-react-native/icons/camera';
import Hand from 'lucide-react-native/icons/hand';
import Images from 'lucide-react-native/icons/images';
import {Button} from '@/components/ui/Button';
import {useTranslation} from '@/i18n/useTranslation';
import type {PhotoViewModel} from './usePhotoViewModel';

export function PhotoActions({viewModel}: {viewModel: PhotoViewModel}) {
  const t = useTranslation();
  const {cameraPermission, status} = viewModel;
  if (status === 'detecting') {
    return (
      <Button label={t('common.cancel')} onPress={viewModel.cancelDetection} />
    );
  }
  const isCameraButtonVisible =
    cameraPermission === null || cameraPermission === 'granted';
  return (
    <>
      {isCameraButtonVisible && (
        <Button
          variant="primary"
          icon={Camera}
          label={t('photo.takePhoto')}
          disabled={cameraPermission === null}
          onPress={viewModel.takePhoto}
        />
      )}
      <Button
        variant={isCameraButtonVisible ? 'secondary' : 'primary'}
        icon={Images}
        label={t('photo.choosePhoto')}
        onPress={viewModel.choosePhoto}
      />
      <Button
        icon={Hand}
        label={t('photo.placeManually')}
        onPress={viewModel.returnToTable}
      />
    </>
  );
}
