import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '@/services/ServicesContext';
import type {AppServices} from '@/services/types';
import {openStore} from './storage/openStore';
import type {AppStore} from './store';

// Android remounts the root component when it recreates the activity. A second store would lack
// the first one's unwritten changes, and the two would overwrite each other's keys.
const openedStores = new WeakMap<AppServices, Promise<AppStore>>();

/** Renders its children once storage has been loaded. */
export function StoreProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const openedStore = openedStores.get(services) ?? openStore(services);
    openedStores.set(services, openedStore);
    openedStore.then(setStore);
  }, [services]);

  return store && <Provider store={store}>{children}</Provider>;
}
