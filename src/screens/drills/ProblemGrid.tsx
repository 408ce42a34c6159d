import {memo} from 'react';
import {FlatList, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {getLevelProblems, groupIntoLessons} from '@/domain/drills/course';
import type {DrillLevel, DrillProblem} from '@/domain/drills/drillProblem';
import type {Game} from '@/engine/table/types';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {ProblemTile} from './ProblemTile';
import {COLUMN_GAP, useStyles} from './styles';

const COLUMN_COUNT = 4;
/** The rows visible on a phone. The others are rendered after the first frame. */
const INITIAL_ROW_COUNT = 3;

interface ProblemGridProps {
  game: Game;
  level: DrillLevel;
  width: number;
}

/** A level's problems, under the name of the pattern that each lesson teaches. */
export const ProblemGrid = memo(function ProblemGridComponent({
  game,
  level,
  width,
}: ProblemGridProps) {
  const t = useTranslation();
  const styles = useStyles();
  const problems = getLevelProblems(game, level);
  const columnPitch = (width + COLUMN_GAP) / COLUMN_COUNT;
  const getSpanWidth = (columnCount: number) =>
    columnCount * columnPitch - COLUMN_GAP;
  const rows = Array.from(
    {length: Math.ceil(problems.length / COLUMN_COUNT)},
    (_, rowIndex) =>
      problems.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );

  const renderLesson = (lesson: DrillProblem[]) => (
    <View
      key={lesson[0].id}
      style={[styles.lesson, {width: getSpanWidth(lesson.length)}]}>
      <AppText role="heading" bold compact>
        {[...new Set(lesson.map(problem => getPathTitle(t, problem)))].join(
          ' · ',
        )}
      </AppText>
      <View style={styles.row}>
        {lesson.map(problem => (
          <ProblemTile
            key={problem.id}
            problem={problem}
            width={getSpanWidth(1)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <FlatList
      role="tabpanel"
      aria-label={t(`drills.level.${level}`)}
      data={rows}
      keyExtractor={([{id}]) => id}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({item}) => (
        <View style={styles.row}>
          {groupIntoLessons(item).map(renderLesson)}
        </View>
      )}
      style={styles.grid}
      contentContainerStyle={styles.gridContent}
    />
  );
});
