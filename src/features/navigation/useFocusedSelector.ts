import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '@/data/store';
import {useAppNavigation} from './routes';

/**
 * A `useAppSelector` that ignores store updates until its screen is focused again, so that a covered
 * screen does not delay a tap. `selector` must return the same value for the same state.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () =>
    selector(store.getState()),
  );
}
