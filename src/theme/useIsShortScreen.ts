import {useWindowDimensions} from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT_POINTS = 740;

/** On a short screen the upright table is larger with its controls beside it than below it. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT_POINTS;
}
