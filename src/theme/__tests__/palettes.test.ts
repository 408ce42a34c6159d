import {HIGH_CONTRAST_PALETTE, NORMAL_PALETTE} from '../palettes';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColors: string[], backgrounds: string[]) {
  return (
    (Math.min(...textColors.map(getLuminance)) + 0.05) /
    (Math.max(...backgrounds.map(getLuminance)) + 0.05)
  );
}

test.each([
  ['normal', 4.5, NORMAL_PALETTE],
  ['high-contrast', 7, HIGH_CONTRAST_PALETTE],
])(
  'text in the %s palette has a contrast of at least %d:1',
  (_, minimumContrast, palette) => {
    const {text, textSecondary, accentText, success, warning} = palette;
    const surfaces = [
      palette.background,
      palette.surface,
      palette.surfaceAlt,
      palette.surfaceRaised,
    ];
    const fills = [
      palette.accent,
      ...palette.primaryGradient,
      palette.successSurface,
      palette.tag,
      palette.table.marker,
    ];
    expect(
      getLowestContrast(
        [text, textSecondary, accentText, success, warning],
        surfaces,
      ),
    ).toBeGreaterThanOrEqual(minimumContrast);
    expect(getLowestContrast([text], fills)).toBeGreaterThanOrEqual(
      minimumContrast,
    );
  },
);
