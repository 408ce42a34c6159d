import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import type {Game} from '@/engine/table/types';
import {HandicapField} from '@/features/settings-fields/HandicapField';
import {useHandicapDraft} from '@/features/settings-fields/useHandicapDraft';
import {useTranslation} from '@/i18n/useTranslation';

/** Saves the handicap of `game` on Done. Closing it in any other way discards the draft. */
export function HandicapSheet({
  game,
  onClose,
}: {
  game: Game;
  onClose: () => void;
}) {
  const t = useTranslation();
  const draft = useHandicapDraft(game);

  function submitDraft() {
    if (draft.saveDraft()) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('settings.handicap')}
      onClose={onClose}
      hasUnsavedInput={draft.hasUnsavedHandicap}>
      <HandicapField draft={draft} onSubmit={submitDraft} />
      <Button
        variant="primary"
        label={t('common.done')}
        disabled={draft.handicap === null}
        onPress={submitDraft}
      />
    </Sheet>
  );
}
