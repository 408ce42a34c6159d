import {memo} from 'react';
import {View} from 'react-native';
import {TableThumbnail} from '@/components/diagram/TableThumbnail';
import {TrailLine} from '@/components/playback/TrailLine';
import {AppText} from '@/components/ui/AppText';
import type {PlayerLayout} from '@/domain/layout';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {Path} from '@/engine';
import {formatEstimate, getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';

const THUMBNAIL_WIDTH = 88;

export interface PathSummaryProps {
  layout: PlayerLayout;
  path: Path;
}

export const PathSummary = memo(function PathSummaryComponent({
  layout,
  path,
}: PathSummaryProps) {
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
        {path.variantOfRank !== undefined && (
          <AppText size="caption" color="textSecondary">
            {t('results.variant', {rank: path.variantOfRank})}
          </AppText>
        )}
      </View>
    </>
  );
});
