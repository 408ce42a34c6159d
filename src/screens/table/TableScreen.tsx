import Camera from 'lucide-react-native/icons/camera';
import Menu from 'lucide-react-native/icons/menu';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {View} from 'react-native';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {Button} from '@/components/ui/Button';
import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {BannerLayout} from '@/features/banner/BannerLayout';
import {SaveLayoutButton} from '@/features/save-layout/SaveLayoutButton';
import {ShareButton} from '@/features/share/ShareButton';
import {OpenedLayoutBar} from './OpenedLayoutBar';
import {useStyles} from './styles';
import {TablePanel} from './TablePanel';
import {useTableViewModel} from './useTableViewModel';

export function TableScreen() {
  const t = useTranslation();
  const styles = useStyles();
  const viewModel = useTableViewModel();
  const {layout, openedLayout} = viewModel;

  return (
    <Screen
      title={t('common.appName')}
      leftAction={
        <View style={styles.headerActions}>
          <IconButton
            icon={Menu}
            label={t('table.menu')}
            onPress={viewModel.openMenu}
          />
        </View>
      }
      rightAction={
        <View style={styles.headerActions}>
          <IconButton
            icon={RotateCcw}
            label={t('table.placeBalls')}
            onPress={() => viewModel.setIsResetPending(true)}
          />
          <SaveLayoutButton layout={layout} source={viewModel.source} />
        </View>
      }>
      <BannerLayout>
        {openedLayout && (
          <OpenedLayoutBar
            openedLayout={openedLayout}
            onClose={viewModel.closeLayout}
          />
        )}
        <TableEditor
          layout={layout}
          resetKey={viewModel.revision}
          unconfirmedBallIds={viewModel.unconfirmedBallIds}
          onBallMoved={viewModel.moveBall}
          panel={<TablePanel viewModel={viewModel} />}
        />
        <View style={styles.actions}>
          <Button
            variant="stacked"
            icon={Camera}
            label={t('table.photo')}
            onPress={viewModel.openPhoto}
          />
          <Button
            variant="primary"
            label={t('common.analyse')}
            onPress={viewModel.openResults}
            style={styles.fill}
          />
          <ShareButton variant="stacked" layout={layout} />
        </View>
      </BannerLayout>
      {viewModel.isResetPending && (
        <ConfirmSheet
          title={t('table.placeBalls')}
          message={t(
            openedLayout
              ? 'table.opened.resetMessage'
              : 'table.placeBallsMessage',
          )}
          confirmLabel={t('table.placeBalls')}
          onConfirm={viewModel.resetBalls}
          onCancel={() => viewModel.setIsResetPending(false)}
        />
      )}
    </Screen>
  );
}
