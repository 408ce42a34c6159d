import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {CameraNotice} from './CameraNotice';
import {DetectionFailure, DetectionProgress} from './detectionStates';
import {FramingHint} from './FramingHint';
import {PhotoActions} from './PhotoActions';
import {useStyles} from './styles';
import {usePhotoViewModel} from './usePhotoViewModel';

export function PhotoScreen() {
  const t = useTranslation();
  const styles = useStyles();
  const viewModel = usePhotoViewModel();
  const {status} = viewModel;

  return (
    <Screen
      scrollable
      title={t('photo.title')}
      rightAction={
        <View style={styles.betaTag}>
          <AppText size="caption" color="accentText" bold compact>
            {t('photo.beta')}
          </AppText>
        </View>
      }
      footer={<PhotoActions viewModel={viewModel} />}>
      {status === 'ready' && (
        <>
          <CameraNotice viewModel={viewModel} />
          <FramingHint />
        </>
      )}
      {status === 'detecting' && <DetectionProgress />}
      {(status === 'notFound' || status === 'unreadable') && (
        <DetectionFailure cause={status} game={viewModel.game} />
      )}
    </Screen>
  );
}
