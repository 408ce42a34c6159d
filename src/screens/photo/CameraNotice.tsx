import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useTranslation} from '@/i18n/useTranslation';
import type {PhotoViewModel} from './usePhotoViewModel';

/** Shows why the camera is unavailable, with the action that grants the permission. */
export function CameraNotice({viewModel}: {viewModel: PhotoViewModel}) {
  const t = useTranslation();
  const {cameraPermission} = viewModel;
  if (cameraPermission === null || cameraPermission === 'granted') {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" color="warning" bold>
        {t(`photo.camera.${cameraPermission}`)}
      </AppText>
      <AppText size="small">{t('photo.cameraAlternatives')}</AppText>
      {cameraPermission === 'denied' && (
        <Button
          label={t('photo.allowCamera')}
          onPress={viewModel.requestCamera}
        />
      )}
      {cameraPermission === 'blocked' && (
        <Button
          label={t('common.openDeviceSettings')}
          onPress={viewModel.openCameraSettings}
        />
      )}
    </Card>
  );
}
