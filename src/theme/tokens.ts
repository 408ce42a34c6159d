export const SPACING = {xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 40};

export const RADIUS = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999};

export const FONT_SIZE = {
  caption: 11,
  small: 14,
  body: 16,
  heading: 18,
  title: 22,
  display: 28,
};

export const MIN_TOUCH_SIZE_POINTS = 44;
export const HEADER_HEIGHT_POINTS = 52;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH_POINTS = 720;

/** The largest system text scale for controls that share a fixed screen with the table. */
export const COMPACT_FONT_SCALE = 1.25;
