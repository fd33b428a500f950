import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { buildAlertsQuery } from '../services/alerts';
import { setBrowseFilters, setBrowseOrigin } from '../stores/browseStore';
import { playSuccessHaptic } from '../utils/haptics';
import { showToast } from '../utils/toasts';
import { useBrowseOrigin } from './useBrowseOrigin';
import { useBrowseRadius } from './useBrowseSearch';
import { useCallableMutation } from './useCallable';
import { useLiveList } from './useLiveData';
import { useEnablePush } from './usePushNotifications';

/** `data` is the member's alerts, newest first. They fit one page, so sorting needs no index. */
export function useAlerts() {
  const { data, ...query } = useLiveList('alerts', buildAlertsQuery, { isPersisted: true });
  const alerts = useMemo(
    () => data && [...data].sort((first, second) => second.createdAt - first.createdAt),
    [data],
  );
  return { ...query, data: alerts };
}

export function useCreateAlert() {
  const enablePush = useEnablePush();
  return useCallableMutation('createAlert', {
    onSuccess() {
      playSuccessHaptic();
      showToast('Alert saved');
      enablePush();
    },
  });
}

export function useDeleteAlert() {
  return useCallableMutation('deleteAlert', { onSuccess: () => showToast('Alert removed') });
}

/** Returns `openAlertSearch(alert)`, which shows Browse with the area and filters of `alert`. */
export function useOpenAlertSearch() {
  const navigation = useNavigation();
  const origin = useBrowseOrigin();
  const { setRadius } = useBrowseRadius();

  return function openAlertSearch({ query, category, ageRange, radiusMi, lat, lng, locationName }) {
    if (origin?.lat !== lat || origin.lng !== lng) {
      setBrowseOrigin({ name: locationName, lat, lng }, 'search');
    }
    setRadius(radiusMi);
    setBrowseFilters({ queryText: query ?? '', category, ageRange });
    navigation.popTo('Tabs', { screen: 'Browse' });
  };
}
