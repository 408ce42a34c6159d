import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import type {AnalysisState} from './useAnalysis';

/** States that no path is likely to score. The safety's row follows it. */
export function LowChanceNote({status, result}: AnalysisState) {
  const t = useTranslation();
  const styles = useStyles();
  const {paths, safety, isChanceLow} = result;
  if (!isChanceLow || status === 'searching') {
    return null;
  }
  if (paths.length > 0) {
    return (
      <AppText size="small" color="warning" bold style={styles.note}>
        {t('results.lowChance')}
        {safety && ` ${t('results.considerSafety')}`}
      </AppText>
    );
  }
  return (
    <View style={styles.note}>
      <AppText role="heading" size="heading" color="warning" bold>
        {t('results.noPath')}
      </AppText>
      {status === 'complete' && (
        <AppText size="small" color="textSecondary">
          {t(safety ? 'results.playSafety' : 'results.noLegalShot')}
        </AppText>
      )}
    </View>
  );
}
