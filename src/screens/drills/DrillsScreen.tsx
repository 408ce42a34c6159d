import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {LevelTabs} from './LevelTabs';
import {ProblemGrid} from './ProblemGrid';
import {useDrillsViewModel} from './useDrillsViewModel';

export function DrillsScreen() {
  const t = useTranslation();
  const {game, levels, selectedLevel, selectLevel, problems, getStars} =
    useDrillsViewModel();
  return (
    <Screen
      title={`${t('settings.menu.drills')} · ${t(`common.game.${game}`)}`}>
      <LevelTabs
        levels={levels}
        selectedLevel={selectedLevel}
        onSelect={selectLevel}
      />
      <MeasuredArea>
        {({width}) => (
          // The key starts each level at the top.
          <ProblemGrid
            key={selectedLevel}
            label={t(`drills.level.${selectedLevel}`)}
            problems={problems}
            getStars={getStars}
            width={width}
          />
        )}
      </MeasuredArea>
    </Screen>
  );
}
