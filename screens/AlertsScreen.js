import { MAX_ALERT_COUNT } from '@porchling/functions/domain/limits';
import { useEffect } from 'react';

import { AlertCard } from '../components/alerts/AlertCard';
import { PushDisabledBanner } from '../components/alerts/PushDisabledBanner';
import { Button } from '../components/common/Button';
import { ThemedText } from '../components/common/ThemedText';
import { EmptyState } from '../components/feedback/EmptyState';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useAlerts, useCreateAlert, useDeleteAlert, useOpenAlertSearch } from '../hooks/useAlerts';
import { useIsOnline } from '../hooks/useAvailability';
import { requestConfirmation } from '../stores/dialogStore';
import { describeFilters } from '../utils/browseSearch';

/** `route.params.newAlert` is a `createAlert` payload that was waiting for sign-in. */
export function AlertsScreen({ navigation, route }) {
  const newAlert = route.params?.newAlert;
  const isOnline = useIsOnline();
  const query = useAlerts();
  const openAlertSearch = useOpenAlertSearch();
  const { mutate: createAlert, isPending: isCreating } = useCreateAlert();
  const { mutate: deleteAlert, isPending: isDeleting } = useDeleteAlert();
  const alerts = isCreating ? undefined : query.data;
  const hasAlerts = alerts?.length > 0;

  useEffect(() => {
    if (newAlert) createAlert(newAlert);
  }, [newAlert, createAlert]);

  async function confirmRemoval(alert) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this alert?',
      message: `We’ll stop watching for ${describeFilters(alert)}.`,
      icon: 'notifications-off-outline',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) deleteAlert({ alertId: alert.id });
  }

  return (
    <ScreenFrame>
      <GradientHeader
        exitType="back"
        title="Alerts"
        overline={hasAlerts && `${alerts.length} of ${MAX_ALERT_COUNT} saved`}
      />
      <PagedList
        query={query}
        rows={alerts}
        header={
          alerts && (
            <>
              <StatusBanner offlineMessage="You’re offline. Reconnect to change your alerts." />
              {hasAlerts && <PushDisabledBanner />}
              {hasAlerts && (
                <ThemedText color="secondaryText">
                  We watch for new listings that match. Tap an alert to see what’s there now.
                </ThemedText>
              )}
            </>
          )
        }
        renderItem={({ item: alert }) => (
          <AlertCard
            alert={alert}
            canRemove={isOnline && !isDeleting}
            onOpen={openAlertSearch}
            onRemove={confirmRemoval}
          />
        )}
        emptyState={
          <EmptyState
            illustration="bell"
            title="Be the first to know"
            message="Search for what you need, then tap the button with the bell."
          >
            <Button
              label="Start a search"
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
