import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {View} from 'react-native';
import {StarRating} from '@/components/StarRating';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {LockedTable} from '@/features/locked-table/LockedTable';
import type {ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import {styles} from './styles';
import {useDrillProblemViewModel} from './useDrillProblemViewModel';

export function DrillProblemScreen(props: ScreenProps<'DrillProblem'>) {
  const t = useTranslation();
  const {
    problem,
    layout,
    stars,
    openPrevious,
    openNext,
    openTrial,
    openResults,
  } = useDrillProblemViewModel(props);
  const hintName = problem.isTwiceAround ? 'twiceAround' : problem.shotPattern;

  return (
    <Screen
      title={`${t(`drills.level.${problem.level}`)} ${problem.index}`}
      rightAction={
        <ShareButton
          variant="icon"
          layout={layout}
          origin={{source: 'drill', problemId: problem.id}}
        />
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
          <Button
            variant="stacked"
            icon={Crosshair}
            label={t('playback.tryMyself')}
            onPress={openTrial}
          />
          <Button
            variant="primary"
            label={t('common.analyse')}
            onPress={openResults}
            style={styles.fill}
          />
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
