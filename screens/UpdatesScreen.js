import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { EmptyState } from '../components/feedback/EmptyState';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { GradientHeader } from '../components/layout/GradientHeader';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { UpdateRow } from '../components/updates/UpdateRow';
import { useIsOnline } from '../hooks/useAvailability';
import { useUpdateFeed } from '../hooks/useUpdates';

export function UpdatesScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { query, initialReadAt } = useUpdateFeed();
  const openAlerts = () => navigation.navigate('Alerts');

  return (
    <ScreenFrame>
      <GradientHeader
        exitType="back"
        overline="My loop"
        title="Updates"
        trailing={
          <IconButton
            variant="header"
            icon="options-outline"
            label="Your alerts"
            onPress={openAlerts}
          />
        }
      />
      <PagedList
        query={query}
        rows={query.data}
        header={query.data && !isOnline ? <StatusBanner /> : null}
        renderItem={({ item: update }) => (
          <UpdateRow update={update} isUnread={update.createdAt > initialReadAt} />
        )}
        emptyState={
          <EmptyState
            illustration="bell"
            title="You’re all caught up"
            message="News about your requests, pickups and alerts will land here."
          >
            <Button variant="outlined" label="Manage alerts" onPress={openAlerts} />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
