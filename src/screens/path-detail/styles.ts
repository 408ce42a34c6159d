import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';

/** The table's padding extends this far into the screen's margins. */
export const TABLE_OUTSET_POINTS = SPACING.xs;

export const useStyles = createThemedStyles(({colors, lineWidth}) => {
  const raisedSurface = {
    borderWidth: lineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  };
  return {
    fill: {flex: 1},
    bodyArea: {flex: 1, marginVertical: -SPACING.xxs},
    body: {gap: SPACING.xxs},
    diagrams: {flexDirection: 'row', marginLeft: -TABLE_OUTSET_POINTS},
    sidewaysDiagrams: {marginRight: -TABLE_OUTSET_POINTS},
    tableLayer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
    pictureColumn: {
      flex: 1,
      gap: SPACING.xxs,
      marginLeft: 2,
      marginVertical: SPACING.xxs,
    },
    pictureRow: {
      flexGrow: 1,
      minHeight: 60,
      flexDirection: 'row',
      gap: SPACING.xxs,
    },
    // Its title is the longest in Vietnamese.
    rowTip: {flex: 1.35},
    columnPicture: {flex: 1.1},
    columnSpeed: {flex: 0.85},
    adviceContent: {flexGrow: 1, gap: SPACING.xxs},
    adviceCard: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: SPACING.xxs,
    },
    compactAdviceCard: {
      paddingVertical: SPACING.xxs,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.md,
    },
    buttonRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs},
    reversedRow: {flexDirection: 'row-reverse'},
    actionButton: {
      ...raisedSurface,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xxs,
      borderRadius: RADIUS.xl,
    },
    actionIcon: {flexShrink: 0},
    actionLabel: {flexShrink: 1},
    pathButton: {width: 52},
    resetButton: {paddingHorizontal: SPACING.md},
    selectedButton: {backgroundColor: colors.accent},
    mainAction: {
      flex: 1,
      minHeight: 48,
      borderRadius: RADIUS.lg,
      borderColor: colors.borderEmphasis,
      backgroundColor: colors.accentSoft,
    },
    rates: {width: 146},
    missesCard: {flexGrow: 1, gap: SPACING.xxs, padding: SPACING.xs},
    missButtons: {flexGrow: 1, flexDirection: 'row', gap: SPACING.xxs},
    missButton: {
      ...raisedSurface,
      flex: 1,
      justifyContent: 'center',
      padding: 2,
      borderRadius: RADIUS.md,
    },
    missSymbols: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xxs,
    },
  };
});
