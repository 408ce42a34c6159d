import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Screen} from '@/components/ui/Screen';
import {formatMonthDay, formatTime} from '@/i18n/formatDate';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {LayoutActions} from '@/features/locked-table/LayoutActions';
import {LockedTable} from '@/features/locked-table/LockedTable';
import {ShareButton} from '@/features/share/ShareButton';
import {DailyStreak} from './DailyStreak';
import {styles} from './styles';
import {useDailyViewModel} from './useDailyViewModel';

export function DailyScreen() {
  const t = useTranslation();
  const language = useLanguage();
  const {
    calendarDate,
    layout,
    origin,
    streak,
    isPlayed,
    resetTime,
    isResetToday,
  } = useDailyViewModel();
  const time = formatTime(resetTime, language);

  return (
    <Screen
      title={t('daily.title', {date: formatMonthDay(calendarDate, language)})}
      rightAction={<ShareButton variant="icon" layout={layout} />}
      footer={
        <View style={styles.row}>
          <LayoutActions layout={layout} origin={origin} />
        </View>
      }>
      <LockedTable layout={layout}>
        <View style={styles.row}>
          <DailyStreak streak={streak} isPlayed={isPlayed} />
          <View style={styles.fill}>
            <AppText size="small" bold color={isPlayed ? 'success' : 'text'}>
              {t(isPlayed ? 'daily.played' : 'daily.notPlayed')}
            </AppText>
            <AppText size="caption" color="textSecondary">
              {t(isResetToday ? 'daily.resetToday' : 'daily.resetTomorrow', {
                time,
              })}
            </AppText>
          </View>
        </View>
      </LockedTable>
    </Screen>
  );
}
