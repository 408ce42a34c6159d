import {useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';
import {MAX_NAME_LENGTH, isNameTooLong} from '@/data/layouts/layoutName';
import {useTranslation} from '@/i18n/useTranslation';

interface LayoutNameSheetProps {
  title: string;
  note?: string;
  initialName?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Prompts for a layout's optional name, and closes after `onSave`. */
export function LayoutNameSheet({
  title,
  note,
  initialName = '',
  onSave,
  onClose,
}: LayoutNameSheetProps) {
  const t = useTranslation();
  const [name, setName] = useState(initialName);
  const isTooLong = isNameTooLong(name);

  function submitName() {
    if (!isTooLong) {
      onSave(name);
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedInput={name !== initialName}>
      {note ? <AppText color="textSecondary">{note}</AppText> : null}
      <TextField
        label={t('layouts.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        error={
          isTooLong
            ? t('layouts.nameTooLong', {maxLength: MAX_NAME_LENGTH})
            : undefined
        }
      />
      <Button
        variant="primary"
        label={t('common.save')}
        disabled={isTooLong}
        onPress={submitName}
      />
    </Sheet>
  );
}
