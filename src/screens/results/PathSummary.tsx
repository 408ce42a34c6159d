import {memo} from 'react';
import {View} from 'react-native';
import {TableThumbnail} from '@/components/diagram/TableThumbnail';
import {TrailLine} from '@/components/playback/TrailLine';
import {AppText} from '@/components/ui/AppText';
import type {PlayerLayout} from '@/domain/layout';
import {createShotPlayback} from '@/domain/playback/shotPlayback';
import type {Path, Safety} from '@/engine';
import {getPathTitle} from '@/i18n/advice/describePath';
import {
  describeDifficulty,
  describeSafety,
  formatEstimate,
} from '@/i18n/advice/describeRating';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';

const THUMBNAIL_WIDTH = 88;

export interface PathSummaryProps {
  layout: PlayerLayout;
  path: Path | Safety;
}

export const PathSummary = memo(function PathSummaryComponent({
  layout,
  path,
}: PathSummaryProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {cueTrail, routeEndTime} = createShotPlayback(layout, path);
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
  if ('isSafety' in path) {
    return (
      <>
        {thumbnail}
        <View style={styles.fill}>
          <AppText bold>{getPathTitle(t, path)}</AppText>
          <AppText size="small" color="textSecondary">
            {describeSafety(t, path)}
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
          <AppText bold>{formatEstimate(path.rating.successEst)}</AppText> ·{' '}
          {describeDifficulty(t, path.rating)}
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
