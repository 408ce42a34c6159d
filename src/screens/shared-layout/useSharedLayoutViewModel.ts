import {useState} from 'react';
import {useFrozenValue} from '@/components/ui/useFrozenValue';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectIdenticalLayout} from '@/data/layouts/layoutSelectors';
import {layoutOpened} from '@/data/table/tableSlice';
import {encodeShareCode} from '@/domain/share/shareCode';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import {useLanguage} from '@/i18n/useTranslation';

export function useSharedLayoutViewModel(params: RouteParams['SharedLayout']) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'save' | 'endPractice' | null>(
    null,
  );
  // A link that arrives while a sheet is open is shown after the sheet closes.
  const {layout, shot} = useFrozenValue(params, openSheet !== null);
  const name = useAppSelector(
    state => selectIdenticalLayout(state, layout)?.name,
  );

  function openLayout() {
    dispatch(layoutOpened({layout, source: 'shared', name}));
    navigation.popTo('Table');
    if (shot) {
      navigation.navigate('Results', {
        layout,
        origin: {source: 'shared'},
        seed: shot,
      });
    }
  }

  function requestOpen() {
    if (navigation.getState().routes.some(route => route.name === 'Practice')) {
      setOpenSheet('endPractice');
    } else {
      openLayout();
    }
  }

  return {
    layout,
    shot,
    shareCode: encodeShareCode({layout, language, shot}),
    openSheet,
    setOpenSheet,
    requestOpen,
    openLayout,
  };
}
