import {useState} from 'react';
import {useAppDispatch} from '@/data/hooks';
import {layoutOpened} from '@/data/table/tableSlice';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';

export function useSharedLayoutViewModel({
  layout,
  shot,
}: RouteParams['SharedLayout']) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);

  function openLayout() {
    // The second press of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    dispatch(layoutOpened({layout, source: 'shared'}));
    navigation.popTo('Table');
    if (shot) {
      navigation.navigate('Results', {
        layout,
        origin: {source: 'shared'},
        seed: shot,
      });
    }
  }

  return {isSaving, setIsSaving, openLayout};
}
