import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {countTableLengths} from '@/domain/adjust/tableLengths';
import type {PlayerLayout} from '@/domain/layout';
import {isFailure} from '@/domain/playback/shotPlayback';
import {describeOutcome} from '@/i18n/advice/describeOutcome';
import {formatEstimate} from '@/i18n/advice/describeRating';
import {getInstructionText} from '@/i18n/advice/instructionText';
import type {Translate} from '@/i18n/translator';
import {useTranslation} from '@/i18n/useTranslation';
import {SPACING} from '@/theme/tokens';
import {AdviceText} from '../advice/AdviceText';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {SegmentedControl} from '../ui/SegmentedControl';
import {useAnnouncement} from '../ui/useAnnouncement';
import {useTapGuard} from '../ui/useTapGuard';
import {AimControl} from './AimControl';
import {CONTROL_NAMES, type ControlName} from './controlProps';
import {useDebouncedDraft, useDraft, type EditedShot} from './draftStore';
import {SpeedControl} from './SpeedControl';
import {TipControl} from './TipControl';
import type {ShotEditor} from './useShotEditor';

const CONTROLS = {hit: AimControl, tip: TipControl, speed: SpeedControl};

/** A longer outcome is set in a smaller size, so that the control keeps its height. */
const MAX_LARGE_OUTCOME_LENGTH = 32;

interface AdjustPanelProps {
  layout: PlayerLayout;
  editor: ShotEditor;
  controlName: ControlName;
  /** Undefined closes the panel. */
  onControlChange: (controlName?: ControlName) => void;
  /** Replaces the hint until the next change. */
  correctionText?: string;
  /** For a screen on which the panel covers the pictures. */
  hasTabs: boolean;
  /** In a trial no value is marked, and no draft has an outcome. */
  isTrial: boolean;
  /** Whether the committed shot's outcome is hidden. */
  isConcealed: boolean;
}

function describeResult(t: Translate, shot: EditedShot): string {
  const {outcome, rating} = shot;
  const text =
    'isSafety' in shot ? t('advice.safety') : describeOutcome(t, outcome);
  return rating
    ? `${text} · ${t('advice.success', {estimate: formatEstimate(rating.successEst)})}`
    : text;
}

/** One line that explains the unit of a control. */
function describeUnit(
  t: Translate,
  layout: PlayerLayout,
  controlName: ControlName,
  {aim, tipX, speed, profile}: EditedShot,
): string {
  if (controlName === 'speed') {
    return speed < 1
      ? t('playback.hint.softSpeed')
      : t('playback.hint.speed', {
          speed,
          count: countTableLengths(layout, profile, speed),
        });
  }
  if (controlName === 'tip') {
    return t('playback.hint.tip');
  }
  if (aim.kind === 'rail') {
    return t('playback.hint.aim');
  }
  return t(tipX === 0 ? 'playback.hint.hit' : 'playback.hint.hitWithSide');
}

function OutcomeLine({
  editor,
  isTrial,
  isConcealed,
  hasTabs,
}: AdjustPanelProps) {
  const t = useTranslation();
  const draft = useDraft(editor.draftStore);
  const shot = draft ?? editor.shot;
  const isHidden = draft ? isTrial : isConcealed;
  const text = isHidden ? t('playback.trialPrompt') : describeResult(t, shot);
  const [largeSize, smallSize] = hasTabs
    ? (['small', 'caption'] as const)
    : (['body', 'small'] as const);
  const outcomeColor = isFailure(shot) ? 'warning' : 'success';
  return (
    <View style={hasTabs ? styles.outcomeRow : styles.outcomeHeading}>
      <AdviceText
        testID="outcome"
        size={text.length > MAX_LARGE_OUTCOME_LENGTH ? smallSize : largeSize}
        color={isHidden ? 'textSecondary' : outcomeColor}
        bold
        compact
        allowFontScaling={!hasTabs}
        centered={hasTabs}>
        {text}
      </AdviceText>
    </View>
  );
}

function Hint({layout, editor, controlName, correctionText}: AdjustPanelProps) {
  const t = useTranslation();
  const draft = useDebouncedDraft(editor.draftStore);
  const correction = !draft && correctionText;
  return (
    <View style={styles.hint}>
      <AdviceText
        size="caption"
        color={correction ? 'text' : 'textSecondary'}
        bold={Boolean(correction)}
        centered
        compact>
        {correction ||
          describeUnit(t, layout, controlName, draft ?? editor.shot)}
      </AdviceText>
    </View>
  );
}

/** The control of one part of the instruction, with the shot's outcome and the meaning of the unit. */
export function AdjustPanel(props: AdjustPanelProps) {
  const t = useTranslation();
  const {
    layout,
    editor,
    isTrial,
    controlName,
    onControlChange,
    hasTabs,
    isConcealed,
  } = props;
  const {shot} = editor;
  const Control = CONTROLS[controlName];
  useTapGuard();
  const instructionText = getInstructionText(t, layout, {
    ...shot,
    firstBallId: undefined,
  });
  useAnnouncement(
    isConcealed
      ? instructionText
      : `${describeResult(t, shot)}. ${instructionText}`,
  );
  return (
    <Card testID="adjust-panel" style={styles.panel}>
      <View style={styles.header}>
        {hasTabs ? (
          <SegmentedControl
            label={t('playback.adjust.title')}
            options={CONTROL_NAMES.map(value => ({
              value,
              label: t(
                `advice.picture.${value === 'hit' && shot.aim.kind === 'rail' ? 'aim' : value}`,
              ),
            }))}
            value={controlName}
            onChange={onControlChange}
            style={styles.tabs}
          />
        ) : (
          <OutcomeLine {...props} />
        )}
        <IconButton
          icon={Check}
          label={t('common.done')}
          onPress={() => onControlChange(undefined)}
        />
      </View>
      {hasTabs && <OutcomeLine {...props} />}
      <Control layout={layout} editor={editor} hasScoringMarks={!isTrial} />
      <Hint {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: 0,
    paddingVertical: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
  tabs: {flex: 1},
  outcomeHeading: {flex: 1, paddingLeft: SPACING.xxs},
  outcomeRow: {height: SPACING.lg, justifyContent: 'center'},
  hint: {minHeight: SPACING.xl, justifyContent: 'center'},
});
