import {View} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import {TableLabel} from '@/components/diagram/PositionedView';
import {AppText} from '@/components/ui/AppText';
import type {Viewport} from '@/domain/diagram/geometry';
import type {CushionPoint} from '@/engine/calibration/cushionPoints';
import {getRailLengthPoints} from '@/engine/notation/railAim';
import {getCushionKind} from '@/engine/table/dimensions';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {MIN_TOUCH_SIZE_POINTS, RADIUS} from '@/theme/tokens';
import {MARKER_STEP_EDGE_NUMBERS} from './markerPosition';

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Holds the touch target at its centre, and the edge number on either side, clear of the finger. */
const FRAME_SIZE_POINTS = {width: 124, height: MIN_TOUCH_SIZE_POINTS};

interface CushionMarkerProps {
  marker: CushionPoint;
  contactNumber: number;
  edgeNumber: number;
  viewport: DerivedValue<Viewport>;
  onChange: (edgeNumber: number) => void;
}

/** A marker on the upright table, adjustable by screen readers. Touches pass through it. */
export function CushionMarker({
  marker,
  contactNumber,
  edgeNumber,
  viewport,
  onChange,
}: CushionMarkerProps) {
  const t = useTranslation();
  const styles = useStyles();
  const railLength = getRailLengthPoints(marker.cushion);
  const cushionKind = getCushionKind(marker.cushion);
  const isOnLeftHalf =
    cushionKind === 'long'
      ? marker.cushion === 'top'
      : edgeNumber < railLength / 2;
  return (
    <TableLabel
      label={{position: marker, size: FRAME_SIZE_POINTS}}
      viewport={viewport}>
      <View
        accessible
        role="slider"
        aria-label={t('myTable.marker', {
          number: contactNumber,
          cushion: t(`advice.cushion.${cushionKind}`),
        })}
        aria-valuemin={0}
        aria-valuemax={railLength}
        // The native value is an integer.
        aria-valuenow={Math.round(edgeNumber)}
        aria-valuetext={String(edgeNumber)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onChange(
            edgeNumber +
              (actionName === 'increment' ? 1 : -1) * MARKER_STEP_EDGE_NUMBERS,
          )
        }
        style={styles.target}>
        <View style={styles.disc}>
          <AppText size="small" bold allowFontScaling={false}>
            {contactNumber}
          </AppText>
        </View>
      </View>
      <View
        aria-hidden
        style={[styles.tag, isOnLeftHalf ? styles.rightTag : styles.leftTag]}>
        <AppText size="small" bold allowFontScaling={false}>
          {edgeNumber}
        </AppText>
      </View>
    </TableLabel>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    width: MIN_TOUCH_SIZE_POINTS,
    height: MIN_TOUCH_SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
  tag: {
    position: 'absolute',
    width: 40,
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
  },
  leftTag: {left: 0},
  rightTag: {right: 0},
}));
