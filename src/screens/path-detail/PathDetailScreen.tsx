import Split from 'lucide-react-native/icons/split';
import {useDeferredValue} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AdviceCard} from '@/components/advice/AdviceCard';
import {AdvicePictures} from '@/components/advice/AdvicePictures';
import {PlaybackControls} from '@/components/playback/PlaybackControls';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {Button} from '@/components/ui/Button';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import type {ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import {MissLegend, MissLines} from './Misses';
import {styles} from './styles';
import {usePathDetailViewModel} from './usePathDetailViewModel';

/** Below this height the pictures have no room for their titles. */
const MIN_TITLED_PICTURES_HEIGHT = 400;

/** Below this screen height the actions scroll, to leave room for the advice. */
const MIN_FIXED_ACTIONS_HEIGHT = 660;

export function PathDetailScreen({route: {params}}: ScreenProps<'PathDetail'>) {
  const t = useTranslation();
  const {layout} = params;
  const {playback, missExplanation, toggleMisses, openPractice} =
    usePathDetailViewModel(params);
  const {scene} = playback;
  const drawnExplanation = useDeferredValue(missExplanation);
  const {path} = scene;
  const rank = params.path && 'rank' in params.path && params.path.rank;
  const title = getPathTitle(t, path);

  const isShortScreen = useSafeAreaFrame().height < MIN_FIXED_ACTIONS_HEIGHT;

  const actions = rank && (
    <View style={styles.actions}>
      <Button
        role="switch"
        aria-checked={Boolean(missExplanation)}
        variant={missExplanation ? 'selected' : 'secondary'}
        icon={Split}
        label={t('playback.misses')}
        onPress={toggleMisses}
      />
      <Button
        variant="emphasis"
        label={t('playback.practice')}
        onPress={openPractice}
        style={styles.fill}
      />
    </View>
  );

  return (
    <Screen
      title={rank ? `${rank} · ${title}` : title}
      rightAction={<ShareButton variant="icon" layout={layout} path={path} />}
      scrollable
      footer={
        <>
          <PlaybackControls playback={playback} />
          {!isShortScreen && actions}
        </>
      }>
      <View style={styles.diagrams}>
        <PlaybackTable scene={scene} style={styles.table}>
          {drawnExplanation && (
            <MissLines scene={scene} explanation={drawnExplanation} />
          )}
        </PlaybackTable>
        <MeasuredArea style={styles.pictureArea}>
          {area => (
            <View style={[area, styles.pictures]}>
              <AdvicePictures
                scene={scene}
                isCompact={area.height < MIN_TITLED_PICTURES_HEIGHT}
              />
            </View>
          )}
        </MeasuredArea>
      </View>
      <AdviceCard layout={layout} path={path}>
        {drawnExplanation && (
          <MissLegend scene={scene} explanation={drawnExplanation} />
        )}
      </AdviceCard>
      {isShortScreen && actions}
    </Screen>
  );
}
