import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import type {Language} from '@/i18n/languages';
import {HIGH_CONTRAST_PALETTE, NORMAL_PALETTE, type Palette} from './palettes';

export interface Theme {
  colors: Palette;
  /** Each family name is both the asset's file name (Android) and its PostScript name (iOS). */
  fonts: {regular: string; bold: string};
  isHighContrast: boolean;
  /** The width of borders, and the multiplier of every line in a diagram. */
  lineWidth: number;
}

export function createTheme(
  isHighContrast: boolean,
  language: Language,
): Theme {
  return {
    colors: isHighContrast ? HIGH_CONTRAST_PALETTE : NORMAL_PALETTE,
    fonts:
      language === 'ko'
        ? {regular: 'Pretendard-Medium', bold: 'Pretendard-Bold'}
        : {regular: 'Nunito-SemiBold', bold: 'Nunito-ExtraBold'},
    isHighContrast,
    lineWidth: isHighContrast ? 1.6 : 1,
  };
}

export const ThemeContext = createContext(createTheme(false, 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
