import {useNavigation, type NavigationProp} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {TextField} from '@/components/ui/TextField';
import {
  findAdjacentHandicap,
  getKoreanHallHandicap,
  HANDICAP_STEPS,
} from '@/domain/handicap/handicap';
import {parseWholeNumber} from '@/domain/parseWholeNumber';
import {getAverageForHandicap} from '@/engine/skill/handicapScale';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import type {FindHandicapRouteParams} from './findHandicapRoute';
import type {HandicapDraft} from './useHandicapDraft';

interface HandicapFieldProps {
  draft: HandicapDraft;
  /** Called by the keyboard's return key, also when the text is invalid. */
  onSubmit: () => void;
  /** Receives the result of a step button. By default it replaces the draft's text. */
  onStep?: (handicap: number) => void;
  /** A button that saves the draft, shown under the input. */
  children?: ReactNode;
}

/** Edits a handicap draft, by typing or by steps. */
export function HandicapField({
  draft,
  onSubmit,
  onStep = handicap => draft.setText(String(handicap)),
  children,
}: HandicapFieldProps) {
  const t = useTranslation();
  const navigation = useNavigation<NavigationProp<FindHandicapRouteParams>>();
  const {game, text, handicap, savedHandicap} = draft;
  const steps = HANDICAP_STEPS[game];

  function renderStepButton(direction: -1 | 1) {
    const adjacentHandicap = findAdjacentHandicap(
      game,
      parseWholeNumber(text) ?? savedHandicap,
      direction,
    );
    return (
      <IconButton
        variant="raised"
        icon={direction < 0 ? Minus : Plus}
        label={t(direction < 0 ? 'settings.decrease' : 'settings.increase')}
        disabled={!adjacentHandicap}
        onPress={() => adjacentHandicap && onStep(adjacentHandicap)}
      />
    );
  }

  const average = handicap && getAverageForHandicap(game, handicap);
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
        onChangeText={draft.setText}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        error={handicap === null ? allowedValues : undefined}
        trailing={
          <>
            {renderStepButton(-1)}
            {renderStepButton(1)}
          </>
        }
      />
      {average !== null && (
        <AppText size="small" color="textSecondary">
          {game === '3cushion'
            ? t('settings.handicapEquivalents', {
                average: average.toFixed(3),
                hallHandicap: getKoreanHallHandicap(average),
              })
            : allowedValues}
        </AppText>
      )}
      {children}
      <Button
        icon={Calculator}
        label={t('settings.menu.findHandicap')}
        onPress={() => {
          draft.discardDraft();
          navigation.navigate('FindHandicap', {game});
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.xs}});
