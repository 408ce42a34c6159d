import Calculator from 'lucide-react-native/icons/calculator';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {TextField} from '@/components/ui/TextField';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  handicapChanged,
  selectHandicap,
  selectSettings,
} from '@/data/settings/settingsSlice';
import {
  getKoreanHallHandicap,
  HANDICAP_STEPS,
  isValidHandicap,
} from '@/domain/handicap/handicap';
import {parseWholeNumber} from '@/domain/parseWholeNumber';
import {getAverageForHandicap} from '@/engine/skill/handicapScale';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {useAppNavigation} from '../navigation/routes';

interface HandicapFieldProps {
  /** Reports whether the typed text is a handicap. Only valid text is saved. */
  onValidityChange?: (isValid: boolean) => void;
  /** Called before Find my handicap opens. */
  onLeave?: () => void;
}

/** Edits the current game's handicap, by typing or by steps. */
export function HandicapField({onValidityChange, onLeave}: HandicapFieldProps) {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {game} = useAppSelector(selectSettings);
  const handicap = useAppSelector(selectHandicap);
  const steps = HANDICAP_STEPS[game];

  // Typed text lasts only while the saved handicap is the one that it left.
  const [draft, setDraft] = useState<{text: string; handicap: number} | null>(
    null,
  );
  const text = draft?.handicap === handicap ? draft.text : String(handicap);
  const isValid = parseWholeNumber(text) === handicap;
  useEffect(() => onValidityChange?.(isValid), [isValid, onValidityChange]);

  function changeText(newText: string) {
    const typedHandicap = parseWholeNumber(newText);
    const newHandicap =
      typedHandicap !== null && isValidHandicap(game, typedHandicap)
        ? typedHandicap
        : handicap;
    setDraft({text: newText, handicap: newHandicap});
    dispatch(handicapChanged({game, handicap: newHandicap}));
  }

  function renderStepButton(direction: -1 | 1) {
    const nextStep = steps[steps.indexOf(handicap) + direction];
    return (
      <IconButton
        variant="raised"
        icon={direction < 0 ? Minus : Plus}
        label={t(direction < 0 ? 'settings.decrease' : 'settings.increase')}
        disabled={nextStep === undefined}
        onPress={() => changeText(String(nextStep))}
      />
    );
  }

  const average = getAverageForHandicap(game, handicap);
  const allowedValues = t(`settings.allowedHandicaps.${game}`, {
    min: steps[0],
    max: steps[steps.length - 1],
    steps: steps.join(', '),
  });
  return (
    <View style={styles.field}>
      <TextField
        label={t('settings.gameHandicap', {game: t(`common.game.${game}`)})}
        value={text}
        onChangeText={changeText}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        error={isValid ? undefined : allowedValues}
        trailing={
          <>
            {renderStepButton(-1)}
            {renderStepButton(1)}
          </>
        }
      />
      {isValid && (
        <AppText size="small" color="textSecondary">
          {game === '3cushion'
            ? t('settings.handicapEquivalents', {
                average: average.toFixed(3),
                hallHandicap: getKoreanHallHandicap(average),
              })
            : allowedValues}
        </AppText>
      )}
      <Button
        icon={Calculator}
        label={t('settings.menu.findHandicap')}
        onPress={() => {
          onLeave?.();
          navigation.navigate('FindHandicap');
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.xs}});
