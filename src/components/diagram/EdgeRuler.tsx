import {memo} from 'react';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
  RULER_LABELS,
  type RulerLabel,
} from '@/domain/diagram/edgeRuler';
import type {Viewport} from '@/domain/diagram/geometry';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {AppText} from '../ui/AppText';
import type {Animatable} from './animatable';
import {PositionedView} from './PositionedView';

interface RulerProps {
  viewport: Animatable<Viewport>;
}

const EdgeNumber = memo(function EdgeNumberComponent({
  viewport,
  label,
}: RulerProps & {label: RulerLabel}) {
  const styles = useStyles();
  return (
    <PositionedView<Viewport>
      aria-hidden
      size={RULER_LABEL_SIZE_POINTS}
      input={viewport}
      getCenter={currentViewport => {
        'worklet';
        return getRulerLabelCenter(label, currentViewport);
      }}
      style={styles.label}>
      <AppText
        size="caption"
        color="textSecondary"
        bold
        allowFontScaling={false}
        style={styles.text}>
        {label.edgeNumber}
      </AppText>
    </PositionedView>
  );
});

/**
 * The edge numbers of a table in either orientation. Its parent view is the area of `viewport`.
 * With less padding than `RULER_PADDING_POINTS`, the numbers are drawn over the rails.
 */
export function EdgeRuler({
  viewport,
  labels = RULER_LABELS,
}: RulerProps & {labels?: readonly RulerLabel[]}) {
  return labels.map(label => (
    <EdgeNumber
      key={label.rail + label.edgeNumber}
      viewport={viewport}
      label={label}
    />
  ));
}

const useStyles = createThemedStyles(({colors}) => ({
  label: {borderRadius: RADIUS.sm, backgroundColor: colors.background},
  text: {lineHeight: RULER_LABEL_SIZE_POINTS.height},
}));
