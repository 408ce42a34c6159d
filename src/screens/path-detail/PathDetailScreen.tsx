import Split from 'lucide-react-native/icons/split';
import {View} from 'react-native';
import {AdviceCard} from '@/components/advice/AdviceCard';
import {AdvicePictures} from '@/components/advice/AdvicePictures';
import {PlaybackControls} from '@/components/playback/PlaybackControls';
import {PlaybackTable} from '@/components/playback/PlaybackTable';
import {Button} from '@/components/ui/Button';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import type {ScreenProps} from '../routes';
import {ShareButton} from '../share/ShareButton';
import {MissLegend, MissLines} from './Misses';
import {styles} from './styles';
import {usePathDetailViewModel} from './usePathDetailViewModel';

/** Below this height the pictures have no room for their titles. */
const MIN_TITLED_PICTURES_HEIGHT = 400;

export function PathDetailScreen({route: {params}}: ScreenProps<'PathDetail'>) {
  const t = useTranslation();
  const {layout, path} = params;
  const {playback, scoringWindow, toggleMisses, openPractice} =
    usePathDetailViewModel(params);
  const {scene} = playback;
  const isSafety = path.shotPattern === 'safety';
  const title = getPathTitle(t, path);

  const footer = (
    <>
      <PlaybackControls playback={playback} />
      {!isSafety && (
        <View style={styles.actions}>
          <Button
            role="switch"
            aria-checked={Boolean(scoringWindow)}
            variant={scoringWindow ? 'selected' : 'secondary'}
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
      )}
    </>
  );

  return (
    <Screen
      title={isSafety ? title : `${path.rank} · ${title}`}
      rightAction={<ShareButton variant="icon" layout={layout} path={path} />}
      scrollable
      footer={footer}>
      <View style={styles.diagrams}>
        <PlaybackTable scene={scene} style={styles.table}>
          {scoringWindow && (
            <MissLines scene={scene} scoringWindow={scoringWindow} />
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
        {scoringWindow && (
          <MissLegend scene={scene} scoringWindow={scoringWindow} />
        )}
      </AdviceCard>
    </Screen>
  );
}
