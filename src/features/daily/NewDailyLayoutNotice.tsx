import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useAppSelector} from '@/data/hooks';
import {selectIsDailyPlayed} from '@/data/practice/practiceSelectors';
import type {LayoutOrigin} from '@/domain/layout';
import {isDailyLayoutCurrent} from '@/domain/practice/streaks';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {useNow} from '../clock/useNow';
import {useAppNavigation} from '../navigation/routes';

function ExpiryNotice({layoutDate}: {layoutDate: string}) {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const isPlayed = useAppSelector(state =>
    selectIsDailyPlayed(state, layoutDate),
  );
  if (isDailyLayoutCurrent(layoutDate, now)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View accessible role="alert" style={styles.message}>
        <AppText size="small" color="warning" bold compact>
          {t('daily.newLayout')}
        </AppText>
        {!isPlayed && (
          <AppText size="small" color="textSecondary" compact>
            {t('daily.expired')}
          </AppText>
        )}
      </View>
      <Button
        label={t('common.open')}
        onPress={() => navigation.popTo('Daily')}
      />
    </Card>
  );
}

/** Links to Daily once the UTC date of a daily `origin` has passed. Renders nothing otherwise. */
export function NewDailyLayoutNotice({origin}: {origin: LayoutOrigin}) {
  return origin.source === 'daily' && <ExpiryNotice layoutDate={origin.date} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xxs,
    paddingRight: SPACING.xxs,
  },
  message: {flex: 1},
});
