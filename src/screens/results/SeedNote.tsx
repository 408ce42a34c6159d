import {AppText} from '@/components/ui/AppText';
import type {SharedShot} from '@/domain/share/shotCode';
import {describeOutcome} from '@/i18n/advice/describeOutcome';
import type {Translate} from '@/i18n/translator';
import {useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';
import type {ResultsViewModel} from './useResultsViewModel';

/** Why a shared shot has no row. Its outcome is the one on the sender's table. */
function describeMissingSeed(t: Translate, seed: SharedShot): string {
  if (seed.isSafety) {
    return t('results.shared.safety');
  }
  return seed.outcome.kind === 'scored'
    ? t('results.shared.otherTable')
    : t('results.shared.miss', {outcome: describeOutcome(t, seed.outcome)});
}

/** States the rank of a taught or shared path, or why a shared shot has none. */
export function SeedNote({viewModel}: {viewModel: ResultsViewModel}) {
  const t = useTranslation();
  const styles = useStyles();
  const {seed, seedPath, isSearchComplete} = viewModel;
  if (seedPath) {
    return (
      <AppText size="small" style={styles.note}>
        {t(seed ? 'results.shared.rank' : 'drills.taughtPath', {
          rank: seedPath.rank,
        })}
      </AppText>
    );
  }
  return (
    isSearchComplete &&
    seed && (
      <AppText size="small" color="warning" style={styles.note}>
        {describeMissingSeed(t, seed)}
      </AppText>
    )
  );
}
