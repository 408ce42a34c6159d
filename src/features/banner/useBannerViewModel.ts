import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useFetchedBanner} from './useFetchedBanner';
import {useHasElapsed} from './useHasElapsed';
import {useTouchIdle} from './useTouchIdle';

const STARTUP_INTERVAL_MILLISECONDS = 1000;

/**
 * A blank slot is reserved from the start, so a banner normally appears without moving the content.
 * The slot is resized while another screen covers it. While it is visible and idle, it also
 * collapses in the start-up interval, and expands for a banner.
 */
export function useBannerViewModel() {
  const isFocused = useIsFocused();
  const banner = useFetchedBanner(isFocused);
  const {isIdle, touchHandlers} = useTouchIdle();
  const isStartup = !useHasElapsed(STARTUP_INTERVAL_MILLISECONDS);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const canResize = !isFocused || (isIdle && (isStartup || isCollapsed));
  if (canResize && isCollapsed !== (banner === null)) {
    setIsCollapsed(!isCollapsed);
  }
  return {banner, isCollapsed, touchHandlers};
}
