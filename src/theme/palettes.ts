import {TABLE_COLORS, type TableColors} from '@/domain/diagram/tableColors';

export interface Palette {
  background: string;
  surface: string;
  surfaceAlt: string;
  surfaceRaised: string;
  /** Behind a sheet, and behind labels drawn over the table. */
  scrim: string;
  accent: string;
  accentSoft: string;
  /** The accent, light enough for text on dark surfaces. */
  accentText: string;
  glow: string;
  primaryGradient: [string, string, string];
  border: string;
  borderEmphasis: string;
  /** The unfilled part of a bar or meter. */
  track: string;
  /** Behind a short label in a row. */
  tag: string;
  /** The filled part of a bar or meter. */
  meter: string;
  text: string;
  textSecondary: string;
  success: string;
  successSurface: string;
  warning: string;
  /** The trajectories of the too-thin and too-thick misses. */
  misses: [string, string];
  table: TableColors;
}

export const NORMAL_PALETTE: Palette = {
  background: '#000000',
  surface: '#050505',
  surfaceAlt: '#0E0E10',
  surfaceRaised: '#15161B',
  scrim: 'rgba(0, 0, 0, 0.76)',
  accent: '#C91D24',
  accentSoft: 'rgba(201, 29, 36, 0.16)',
  accentText: '#FF6B6B',
  glow: 'rgba(226, 24, 16, 0.32)',
  primaryGradient: ['#650606', '#E21810', '#770707'],
  border: 'rgba(255, 255, 255, 0.08)',
  borderEmphasis: 'rgba(255, 52, 52, 0.28)',
  track: '#2B2C34',
  tag: '#2B2C34',
  meter: '#E21810',
  text: '#FFFFFF',
  textSecondary: '#9B9B9B',
  success: '#4ADE80',
  successSurface: '#14713A',
  warning: '#FFC53D',
  misses: ['#7DF3FF', '#FFA94D'],
  table: TABLE_COLORS,
};

export const HIGH_CONTRAST_PALETTE: Palette = {
  ...NORMAL_PALETTE,
  surface: '#000000',
  surfaceAlt: '#000000',
  surfaceRaised: '#101010',
  scrim: 'rgba(0, 0, 0, 0.9)',
  accent: '#A30D13',
  accentSoft: '#330406',
  accentText: '#FFA8A8',
  glow: 'transparent',
  primaryGradient: ['#A30D13', '#A30D13', '#A30D13'],
  border: '#D6D6D6',
  borderEmphasis: '#FF8A8A',
  track: '#5A5A5A',
  meter: '#FFA8A8',
  textSecondary: '#E4E4E4',
  success: '#7DFFAE',
  successSurface: '#0B5228',
  warning: '#FFE066',
  table: {
    ...TABLE_COLORS,
    rail: '#242424',
    cushion: '#4C8FDB',
    clothCenter: '#03183A',
    clothEdge: '#03183A',
    grid: 'rgba(255, 255, 255, 0.4)',
    diamond: '#FFFFFF',
    marker: '#000000',
    balls: {
      ...TABLE_COLORS.balls,
      red: {
        ...TABLE_COLORS.balls.red,
        highlight: '#FF3B3B',
        base: '#FF3B3B',
        shadow: '#FF3B3B',
      },
    },
  },
};
