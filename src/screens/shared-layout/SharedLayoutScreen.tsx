import Bookmark from 'lucide-react-native/icons/bookmark';
import {View} from 'react-native';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card, useCardStyles} from '@/components/ui/Card';
import {Screen} from '@/components/ui/Screen';
import {getLayoutHash} from '@/domain/share/layoutCode';
import {getPathTitle} from '@/i18n/advice/describePath';
import {describeSetup} from '@/i18n/describeSetup';
import {useTranslation} from '@/i18n/useTranslation';
import {SaveLayoutSheet} from '@/features/save-layout/SaveLayoutSheet';
import type {ScreenProps} from '@/features/navigation/routes';
import {styles} from './styles';
import {useSharedLayoutViewModel} from './useSharedLayoutViewModel';

export function SharedLayoutScreen({route}: ScreenProps<'SharedLayout'>) {
  const t = useTranslation();
  const cardStyles = useCardStyles();
  const {layout, shot} = route.params;
  const {isSaving, setIsSaving, openLayout} = useSharedLayoutViewModel(
    route.params,
  );

  return (
    <Screen title={t('share.sharedLayout')}>
      <Card style={[cardStyles.selected, styles.banner]}>
        <AppText size="small" bold compact>
          {describeSetup(t, layout)} ·{' '}
          {t('share.cueBall', {ball: t(`common.ball.${layout.cueColor}`)})}
        </AppText>
        {shot?.rank !== undefined && (
          <AppText size="small" compact>
            {t('share.senderPath', {
              rank: shot.rank,
              title: getPathTitle(t, shot),
            })}
          </AppText>
        )}
      </Card>
      {/* The key resets the zoom when another link arrives. */}
      <TableEditor key={getLayoutHash(layout)} layout={layout} />
      <AppText size="caption" color="textSecondary" centered compact>
        {t('share.openHint')}
      </AppText>
      <View style={styles.actions}>
        <Button
          icon={Bookmark}
          label={t('common.save')}
          onPress={() => setIsSaving(true)}
          style={styles.save}
        />
        <Button
          variant="primary"
          label={t('common.open')}
          onPress={openLayout}
          style={styles.open}
        />
      </View>
      {isSaving && (
        <SaveLayoutSheet
          layout={layout}
          source="shared"
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}
