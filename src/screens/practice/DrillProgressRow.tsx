import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';
import {StarRating} from '@/components/StarRating';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {useAppSelector} from '@/data/hooks';
import {selectStarCount} from '@/data/practice/practiceSelectors';
import {findAdjacentProblem, getDrillProblem} from '@/domain/drills/course';
import type {DrillProblem} from '@/domain/drills/drillProblem';
import {STAR_RUNS} from '@/domain/practice/stars';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import {useOpenDrillPractice} from './useOpenDrillPractice';

function NextDrillButton({problem}: {problem: DrillProblem}) {
  const t = useTranslation();
  const {isAnalyzing, openPractice} = useOpenDrillPractice(problem);
  return (
    <Button
      icon={ArrowRight}
      label={t('practice.nextDrill')}
      busy={isAnalyzing}
      onPress={openPractice}
    />
  );
}

/** Only this part renders when an attempt earns a star. */
function DrillStars({problemId}: {problemId: string}) {
  const t = useTranslation();
  const styles = useStyles();
  const starCount = useAppSelector(state => selectStarCount(state, problemId));
  const run: number | undefined = STAR_RUNS[starCount];
  const goal = starCount === 0 ? 'firstStar' : 'nextStar';
  return (
    <View style={styles.fill}>
      <StarRating stars={starCount} size={20} />
      <AppText size="small" color="textSecondary" compact>
        {run ? t(`practice.${goal}`, {run}) : t('practice.allStars')}
      </AppText>
    </View>
  );
}

/** A drill's stars, the run needed for the next star, and the button to the next drill. */
export function DrillProgressRow({problemId}: {problemId: string}) {
  const styles = useStyles();
  const nextProblem = findAdjacentProblem(getDrillProblem(problemId), 1);
  return (
    <View style={styles.drillProgress}>
      <DrillStars problemId={problemId} />
      {nextProblem && <NextDrillButton problem={nextProblem} />}
    </View>
  );
}
