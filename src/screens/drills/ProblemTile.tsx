import {memo} from 'react';
import {View} from 'react-native';
import {TableThumbnail} from '@/components/diagram/TableThumbnail';
import {StarRating} from '@/components/StarRating';
import {AppText} from '@/components/ui/AppText';
import {Touchable} from '@/components/ui/Touchable';
import {useAppSelector} from '@/data/hooks';
import {selectStarCount} from '@/data/practice/practiceSelectors';
import type {DrillProblem} from '@/domain/drills/drillProblem';
import {STAR_RUNS} from '@/domain/practice/stars';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {FONT_SIZE} from '@/theme/tokens';
import {useGridLayout} from '@/features/locked-table/useGridLayout';
import {useAppNavigation} from '@/features/navigation/routes';
import {useStyles} from './styles';

interface ProblemTileProps {
  problem: DrillProblem;
  width: number;
}

export const ProblemTile = memo(function ProblemTileComponent({
  problem,
  width,
}: ProblemTileProps) {
  const t = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const layout = useGridLayout(problem.points, problem.game);
  const stars = useAppSelector(state => selectStarCount(state, problem.id));
  const label = [
    t('drills.problem', {index: problem.index}),
    getPathTitle(t, problem),
    t('practice.stars', {stars, maxStars: STAR_RUNS.length}),
  ].join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('DrillProblem', {problemId: problem.id})
      }>
      <TableThumbnail layout={layout} width={width} orientation="upright" />
      <View aria-hidden style={styles.tileCaption}>
        <AppText size="small" bold compact>
          {problem.index}
        </AppText>
        <StarRating stars={stars} size={FONT_SIZE.small} />
      </View>
    </Touchable>
  );
});
