import {useLayoutEffect} from 'react';
import {armTapGuard} from './tapGuard';

/**
 * Arms the tap guard when the component mounts or unmounts and when `trigger` changes, such as a
 * step index or an attempt count. Navigation and `Sheet` arm it themselves.
 */
export function useTapGuard(trigger?: unknown): void {
  useLayoutEffect(() => {
    armTapGuard();
    return armTapGuard;
  }, [trigger]);
}
