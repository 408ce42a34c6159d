import {memo} from 'react';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
  RULER_LABELS,
} from '@/domain/diagram/edgeRuler';
import type {Viewport} from '@/domain/diagram/geometry';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS} from '@/theme/tokens';
import {AppText} from '../ui/AppText';
import type {Animatable} from './animatable';
import {PositionedView} from './PositionedView';

/**
 * The edge numbers of a table in either orientation. Its parent view is the area of `viewport`.
 * With less padding than `RULER_PADDING_POINTS`, the numbers are drawn over the rails.
 */
export const EdgeRuler = memo(function EdgeRulerComponent({
  viewport,
}: {
  viewport: Animatable<Viewport>;
}) {
  const styles = useStyles();
  return RULER_LABELS.map((label, index) => (
    <PositionedView<Viewport>
      key={index}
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
  ));
});

const useStyles = createThemedStyles(({colors}) => ({
  label: {borderRadius: RADIUS.sm, backgroundColor: colors.background},
  text: {lineHeight: RULER_LABEL_SIZE_POINTS.height},
}));
