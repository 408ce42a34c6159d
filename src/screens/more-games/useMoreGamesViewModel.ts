import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {
  moreGamesFetched,
  selectMoreGames,
} from '@/data/more-games/moreGamesSlice';
import {useServices} from '@/services/ServicesContext';

/** Returns the cached list immediately, and replaces it when the backend responds. */
export function useMoreGamesViewModel() {
  const {backend} = useServices();
  const dispatch = useAppDispatch();
  const games = useAppSelector(selectMoreGames);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    backend ? 'loading' : 'failed',
  );

  useEffect(() => {
    if (status === 'loading') {
      backend?.fetchMoreGames().then(
        fetchedGames => {
          dispatch(moreGamesFetched(fetchedGames));
          setStatus('loaded');
        },
        () => setStatus('failed'),
      );
    }
  }, [backend, dispatch, status]);

  return {
    games,
    status,
    canRetry: backend !== null,
    retryFetch: () => setStatus('loading'),
  };
}
