import { DAY_MS, MINUTE_MS } from '@porchling/functions/domain/durations';
import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { subscribeToConnectivity, subscribeToForeground } from '../services/connectivity';
import { subscribeToSignOut } from '../stores/sessionStore';
import { isNetworkError, isPermissionError, reportUnexpectedError } from '../utils/errors';
import { playErrorHaptic } from '../utils/haptics';
import { showErrorToast } from '../utils/toasts';
import { useAdapters } from './AdaptersContext';

export const DEFAULT_STALE_TIME_MS = MINUTE_MS;

/** Increase this when a persisted query's data changes shape. The old cache is then discarded. */
const CACHE_FORMAT_VERSION = '1';

/** Bounds the saved size of a paged callable query (`pages`) and of a live list (`documents`). */
function keepFirstPage(data) {
  if (data.pages) return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  if (data.documents?.length > PAGE_SIZE) {
    return { documents: data.documents.slice(0, PAGE_SIZE), hasNextPage: true };
  }
  return data;
}

function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'porchling.queries' }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: 30 * DAY_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => Boolean(query.meta?.isPersisted && query.state.data),
      serializeData: keepFirstPage,
    },
  };
}

function createQueryClient(crashReporter) {
  function handleMutationError(error, variables, onMutateResult, mutation) {
    reportUnexpectedError(crashReporter, error);
    playErrorHaptic();
    if (!mutation.meta?.hasInlineError) showErrorToast(error);
    if (isPermissionError(error)) queryClient.invalidateQueries();
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportUnexpectedError(crashReporter, error) }),
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isNetworkError(error),
      },
      // The default network mode would pause an offline mutation and run it later, unannounced.
      // `gcTime` is also the interval at which a pending mutation without observers is polled.
      mutations: { networkMode: 'always', gcTime: MINUTE_MS },
    },
  });
  return queryClient;
}

/** Provides the query cache. Queries with `meta.isPersisted` are saved on the device. */
export function QueryProvider({ children }) {
  const { crashReporter } = useAdapters();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => {
    onlineManager.setEventListener(subscribeToConnectivity);
    focusManager.setEventListener(subscribeToForeground);
  }, []);

  useEffect(
    () =>
      subscribeToSignOut((userId) =>
        queryClient.removeQueries({ predicate: (query) => query.queryKey.includes(userId) }),
      ),
    [queryClient],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
