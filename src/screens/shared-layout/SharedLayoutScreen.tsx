import Bookmark from 'lucide-react-native/icons/bookmark';
import {View} from 'react-native';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card, useCardStyles} from '@/components/ui/Card';
import {ConfirmSheet} from '@/components/ui/ConfirmSheet';
import {Screen} from '@/components/ui/Screen';
import type {ScreenProps} from '@/features/navigation/routes';
import {SaveLayoutSheet} from '@/features/save-layout/SaveLayoutSheet';
import {describeSetup} from '@/i18n/describeSetup';
import {getSharedShotTitle} from '@/i18n/advice/describeSharedShot';
import {useTranslation} from '@/i18n/useTranslation';
import {SharedShotPlayer} from './SharedShotPlayer';
import {styles} from './styles';
import {useSharedLayoutViewModel} from './useSharedLayoutViewModel';

export function SharedLayoutScreen({route}: ScreenProps<'SharedLayout'>) {
  const t = useTranslation();
  const cardStyles = useCardStyles();
  const viewModel = useSharedLayoutViewModel(route.params);
  const {layout, shot, shareCode, openSheet, setOpenSheet} = viewModel;
  const title = shot && getSharedShotTitle(t, shot);
  const details = [
    describeSetup(t, layout),
    t('share.cueBall', {ball: t(`common.ball.${layout.cueColor}`)}),
    ...(shot?.profile.isCalibrated ? [t('share.senderTable')] : []),
  ];

  const banner = (
    <Card style={[cardStyles.selected, styles.banner]}>
      {title && (
        <AppText bold compact>
          {shot.rank ? t('share.senderPath', {rank: shot.rank, title}) : title}
        </AppText>
      )}
      <AppText size="small" compact>
        {details.join(' · ')}
      </AppText>
    </Card>
  );
  const actions = (
    <>
      <Button
        icon={Bookmark}
        label={t('common.save')}
        onPress={() => setOpenSheet('save')}
      />
      <Button
        variant="primary"
        label={t('common.open')}
        onPress={viewModel.requestOpen}
        style={styles.fill}
      />
    </>
  );

  return (
    <Screen title={t('share.sharedLayout')}>
      {/* The key resets the zoom and the playback when another link arrives. */}
      {shot ? (
        <SharedShotPlayer
          key={shareCode}
          layout={layout}
          shot={shot}
          banner={banner}
          actions={actions}
        />
      ) : (
        <>
          {banner}
          <TableEditor key={shareCode} layout={layout} />
          <View style={styles.row}>{actions}</View>
        </>
      )}

      {openSheet === 'save' && (
        <SaveLayoutSheet
          layout={layout}
          source="shared"
          shareCode={shot && shareCode}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'endPractice' && (
        <ConfirmSheet
          title={t('share.endPractice.title')}
          message={t('share.endPractice.message')}
          confirmLabel={t('share.endPractice.action')}
          onConfirm={viewModel.openLayout}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
