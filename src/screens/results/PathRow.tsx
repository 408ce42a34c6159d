import {memo} from 'react';
import {View} from 'react-native';
import {TableThumbnail} from '@/components/diagram/TableThumbnail';
import {PlayButton} from '@/components/playback/PlayButton';
import {TrailLine} from '@/components/playback/TrailLine';
import type {Playback} from '@/components/playback/usePlayback';
import {AppText} from '@/components/ui/AppText';
import {Card, useCardStyles} from '@/components/ui/Card';
import {Touchable} from '@/components/ui/Touchable';
import type {PlayerLayout} from '@/domain/layout';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {Path} from '@/engine/analysis/types';
import {
  describeRoute,
  formatEstimate,
  getPathTitle,
} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';

const THUMBNAIL_WIDTH = 88;

interface PathProps {
  layout: PlayerLayout;
  path: Path;
}

const PathSummary = memo(function PathSummaryComponent({
  layout,
  path,
}: PathProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {cueTrail, routeEndTime} = createShotPlayback(layout, path.shot);
  const thumbnail = (
    <TableThumbnail layout={layout} width={THUMBNAIL_WIDTH}>
      <TrailLine
        variant="thin"
        trail={cueTrail}
        cueColor={layout.cueColor}
        endTime={routeEndTime}
      />
    </TableThumbnail>
  );
  if (path.shotPattern === 'safety') {
    return (
      <>
        {thumbnail}
        <View style={styles.fill}>
          <AppText bold>{getPathTitle(t, path)}</AppText>
          <AppText size="small" color="textSecondary">
            {t('advice.safetyNote')}
          </AppText>
        </View>
      </>
    );
  }
  return (
    <>
      {thumbnail}
      <View style={styles.fill}>
        <AppText bold>
          <AppText bold color="accentText">
            {path.rank}
          </AppText>{' '}
          {getPathTitle(t, path)}
        </AppText>
        <View style={styles.details}>
          <AppText testID="path-type" size="small" color="textSecondary">
            {t(`advice.type.${path.type}`)}{' '}
          </AppText>
          <View testID="path-cushions" style={styles.details}>
            {path.cushions.map((kind, index) => (
              <AppText
                key={index}
                size="caption"
                bold
                centered
                style={styles.cushion}>
                {t(`advice.cushionInitial.${kind}`)}
              </AppText>
            ))}
            {path.cushions.length === 0 && (
              <AppText size="caption" bold style={styles.cushion}>
                {t('advice.noCushion')}
              </AppText>
            )}
          </View>
        </View>
        <AppText size="small" color="textSecondary">
          <AppText bold>{formatEstimate(path.successEst)}</AppText> ·{' '}
          {t(`advice.band.${path.difficultyBand}`)}
        </AppText>
      </View>
    </>
  );
});

interface PathRowProps extends PathProps {
  isSelected: boolean;
  playbackStatus: Playback['status'];
  onOpen: (path: Path) => void;
  onPlay: (path: Path) => void;
  onPressChange: (isPressed: boolean) => void;
}

export const PathRow = memo(function PathRowComponent({
  layout,
  path,
  isSelected,
  playbackStatus,
  onOpen,
  onPlay,
  onPressChange,
}: PathRowProps) {
  const t = useTranslation();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const pressProps = {
    onPressIn: () => onPressChange(true),
    onPressOut: () => onPressChange(false),
  };
  const route = describeRoute(t, layout, path);
  return (
    <Card
      role="group"
      aria-label={route}
      testID="path-row"
      style={[styles.pathRow, isSelected && cardStyles.selected]}>
      <Touchable
        accessibilityHint={route}
        {...pressProps}
        onPress={() => onOpen(path)}
        style={[styles.row, styles.summary]}>
        <PathSummary layout={layout} path={path} />
      </Touchable>
      <PlayButton
        status={playbackStatus}
        accessibilityHint={getPathTitle(t, path)}
        {...pressProps}
        onPress={() => onPlay(path)}
      />
    </Card>
  );
});
