import {useDeferredValue} from 'react';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {LevelTabs} from './LevelTabs';
import {ProblemGrid} from './ProblemGrid';
import {useDrillsViewModel} from './useDrillsViewModel';

export function DrillsScreen() {
  const t = useTranslation();
  const {game, levels, selectedLevel, selectLevel} = useDrillsViewModel();
  // The tab responds to the tap before the thumbnails are rendered.
  const gridLevel = useDeferredValue(selectedLevel);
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
          // The key resets the scroll position.
          <ProblemGrid
            key={gridLevel}
            game={game}
            level={gridLevel}
            width={width}
          />
        )}
      </MeasuredArea>
    </Screen>
  );
}
