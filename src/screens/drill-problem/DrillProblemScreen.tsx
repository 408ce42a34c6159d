import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';
import {StarRating} from '@/components/StarRating';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {LayoutActions} from '@/features/locked-table/LayoutActions';
import {LockedTable} from '@/features/locked-table/LockedTable';
import type {ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import {styles} from './styles';
import {useDrillProblemViewModel} from './useDrillProblemViewModel';

export function DrillProblemScreen(props: ScreenProps<'DrillProblem'>) {
  const t = useTranslation();
  const {problem, layout, origin, stars, openPrevious, openNext} =
    useDrillProblemViewModel(props);
  const hintName = problem.isTwiceAround ? 'twiceAround' : problem.shotPattern;

  return (
    <Screen
      title={`${t(`drills.level.${problem.level}`)} ${problem.index}`}
      rightAction={
        <ShareButton variant="icon" layout={layout} origin={origin} />
      }
      footer={
        <View style={styles.row}>
          <IconButton
            variant="raised"
            icon={ArrowLeft}
            label={t('drills.previous')}
            disabled={!openPrevious}
            onPress={openPrevious}
          />
          <LayoutActions layout={layout} origin={origin} />
          <IconButton
            variant="raised"
            icon={ArrowRight}
            label={t('drills.next')}
            disabled={!openNext}
            onPress={openNext}
          />
        </View>
      }>
      <LockedTable layout={layout}>
        <View style={styles.row}>
          <AppText role="heading" size="heading" bold style={styles.fill}>
            {getPathTitle(t, problem)}
          </AppText>
          <StarRating stars={stars} size={20} />
        </View>
        <AppText size="small" color="textSecondary">
          {t(`drills.hint.${hintName}`)}
        </AppText>
      </LockedTable>
    </Screen>
  );
}
