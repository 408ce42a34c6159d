import {memo} from 'react';
import {View} from 'react-native';
import {AdviceText} from '@/components/advice/AdviceText';
import {ShotThumbnail} from '@/components/playback/ShotThumbnail';
import {AppText} from '@/components/ui/AppText';
import type {PlayerLayout} from '@/domain/layout';
import type {Path} from '@/engine';
import {getPathTitle} from '@/i18n/advice/describePath';
import {
  describeDifficulty,
  describeRisks,
  describeSafety,
  formatEstimate,
} from '@/i18n/advice/describeRating';
import {useTranslation} from '@/i18n/useTranslation';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {describeFirstContact, describePathType} from './pathLabels';
import type {RowShot} from './pathList';
import {useStyles} from './styles';

const THUMBNAIL_WIDTH_POINTS = 100;
const SHORT_SCREEN_THUMBNAIL_WIDTH_POINTS = 84;

function PathCushions({path}: {path: Path}) {
  const t = useTranslation();
  const styles = useStyles();
  const typeName = describePathType(t, path);
  const labels =
    path.cushions.length > 0
      ? path.cushions.map(kind => t(`advice.cushionInitial.${kind}`))
      : [t('advice.noCushion')];
  return (
    <>
      <View testID="path-cushions" style={styles.cushions}>
        {labels.map((label, index) => (
          <AppText
            key={index}
            size="caption"
            bold
            centered
            compact
            style={styles.cushion}>
            {label}
          </AppText>
        ))}
      </View>
      {typeName && (
        <AppText
          testID="path-type"
          size="caption"
          color="textSecondary"
          centered
          compact>
          {typeName}
        </AppText>
      )}
    </>
  );
}

/** The parts of the score that determine a path's rank. */
function PathRating({path: {rating, nextShotNote}}: {path: Path}) {
  const t = useTranslation();
  const styles = useStyles();
  return (
    <View testID="path-rating" style={styles.rating}>
      <AppText size="small" color="textSecondary">
        <AppText size="heading" bold>
          {formatEstimate(rating.successEst)}
        </AppText>{' '}
        {describeDifficulty(t, rating)}
      </AppText>
      {describeRisks(t, rating).map(risk => (
        <AppText key={risk} size="small" color="warning">
          {risk}
        </AppText>
      ))}
      {nextShotNote && (
        <AppText size="small" color="success">
          {t(`advice.nextShot.${nextShotNote}`)}
        </AppText>
      )}
    </View>
  );
}

export interface PathSummaryProps {
  layout: PlayerLayout;
  rowShot: RowShot;
  /** Whether the analysis ended early, which leaves an unrefined path without a rating. */
  isStopped: boolean;
}

export const PathSummary = memo(function PathSummaryComponent({
  layout,
  rowShot,
  isStopped,
}: PathSummaryProps) {
  const t = useTranslation();
  const styles = useStyles();
  const width = useIsShortScreen()
    ? SHORT_SCREEN_THUMBNAIL_WIDTH_POINTS
    : THUMBNAIL_WIDTH_POINTS;
  const thumbnail = (
    <ShotThumbnail layout={layout} shot={rowShot} width={width} />
  );
  if ('isSafety' in rowShot) {
    return (
      <View style={styles.safety}>
        <View style={styles.row}>
          {thumbnail}
          <AppText bold style={styles.fill}>
            {getPathTitle(t, rowShot)}
          </AppText>
        </View>
        <AppText size="small" color="textSecondary">
          {describeSafety(t, rowShot)}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <View style={[styles.thumbnailColumn, {width}]}>
        {thumbnail}
        <PathCushions path={rowShot} />
      </View>
      <View style={styles.fill}>
        <AppText testID="path-title" bold>
          {!rowShot.variantOfRank && (
            <AppText bold color="accentText">
              {rowShot.rank}{' '}
            </AppText>
          )}
          {getPathTitle(t, rowShot)}
        </AppText>
        <AdviceText testID="path-contact" size="small">
          {describeFirstContact(t, layout, rowShot)}
        </AdviceText>
        {rowShot.isRefined ? (
          <PathRating path={rowShot} />
        ) : (
          <AppText size="small" color="textSecondary" style={styles.unrated}>
            {t(isStopped ? 'results.notRated' : 'results.rating')}
          </AppText>
        )}
        {rowShot.variantOfRank && (
          <AppText size="caption" color="textSecondary">
            {t('results.variant', {rank: rowShot.variantOfRank})}
          </AppText>
        )}
      </View>
    </>
  );
});
