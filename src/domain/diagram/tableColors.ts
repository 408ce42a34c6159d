import type {BallColor} from '@/engine/table/types';

interface BallShades {
  highlight: string;
  base: string;
  shadow: string;
  /** The line of this ball's trajectory. */
  trail: string;
  /** Dots and symbols on the ball. */
  mark: string;
}

export interface TableColors {
  rail: string;
  cushion: string;
  clothCenter: string;
  clothEdge: string;
  grid: string;
  diamond: string;
  cueStick: string;
  cueButt: string;
  /** The disc behind a cushion number. */
  marker: string;
  balls: Record<BallColor, BallShades>;
}

export const TABLE_COLORS: TableColors = {
  rail: '#2F1E15',
  cushion: '#124F8F',
  clothCenter: '#2379CE',
  clothEdge: '#1A62B0',
  grid: 'rgba(255, 255, 255, 0.14)',
  diamond: '#F1E6CF',
  cueStick: '#D9B679',
  cueButt: '#9A6633',
  marker: '#0A2A50',
  balls: {
    white: {
      highlight: '#FFFFFF',
      base: '#F6F5EE',
      shadow: '#BFC0B6',
      trail: '#FFFFFF',
      mark: '#D81E24',
    },
    yellow: {
      highlight: '#FFF0A6',
      base: '#FACC1F',
      shadow: '#C79200',
      trail: '#FFDE59',
      mark: '#7A0A0E',
    },
    red: {
      highlight: '#FF9A8F',
      base: '#EA2A2E',
      shadow: '#A80F16',
      trail: '#FF9C9C',
      mark: '#FFFFFF',
    },
  },
};
