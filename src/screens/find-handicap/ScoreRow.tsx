import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {TextField} from '@/components/ui/TextField';
import {
  SCORE_FIELDS,
  SCORE_RANGES,
  type ScoreField,
  type ScoreText,
} from '@/domain/handicap/gameScore';
import type {Game} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {styles} from './styles';

interface ScoreRowProps {
  game: Game;
  /** One-based. */
  rowNumber: number;
  text: ScoreText;
  errorFields: ScoreField[];
  onChange: (field: ScoreField, text: string) => void;
  onRemove: () => void;
}

export function ScoreRow({
  game,
  rowNumber,
  text,
  errorFields,
  onChange,
  onRemove,
}: ScoreRowProps) {
  const t = useTranslation();
  const labels = {
    points: t(`handicap.points.${game}`),
    innings: t('handicap.innings'),
  };
  return (
    <View style={styles.row}>
      <View style={styles.rowNumber}>
        <AppText aria-hidden bold compact color="textSecondary">
          {rowNumber}
        </AppText>
      </View>
      {SCORE_FIELDS.map(field => (
        <TextField
          key={field}
          label={labels[field]}
          aria-label={t('handicap.rowField', {rowNumber, field: labels[field]})}
          value={text[field]}
          onChangeText={newText => onChange(field, newText)}
          inputMode="numeric"
          returnKeyType="done"
          error={
            errorFields.includes(field)
              ? t('handicap.invalidNumber', SCORE_RANGES[field])
              : undefined
          }
          style={styles.fill}
        />
      ))}
      <IconButton
        icon={X}
        label={t('handicap.removeRow', {rowNumber})}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}
