import { useNavigation } from '@react-navigation/native';

import { useAlerts, useCreateAlert } from '../../hooks/useAlerts';
import { useDisabledReason } from '../../hooks/useAvailability';
import { useBrowseOrigin } from '../../hooks/useBrowseOrigin';
import { useBrowseSearch } from '../../hooks/useBrowseSearch';
import { useRequireMember } from '../../hooks/useRequireMember';
import { isSameSearch } from '../../utils/browseSearch';
import { Button } from '../common/Button';

/** Saves the current Browse search as an alert, after sign-in for a guest. Takes `Button` props. */
export function SaveAlertButton({ label = 'Tell me when one is listed', ...buttonProps }) {
  const navigation = useNavigation();
  const search = useBrowseSearch();
  const origin = useBrowseOrigin();
  const requireMember = useRequireMember();
  const disabledReason = useDisabledReason();
  const { data: alerts } = useAlerts();
  const { mutate: createAlert, isPending, data: response, variables: sentAlert } = useCreateAlert();

  // The server answers another spelling of a saved search with the id of the existing alert.
  const isSaved =
    search !== null &&
    alerts?.some((alert) =>
      isSameSearch(alert.id === response?.alertId ? sentAlert : alert, search),
    );

  function saveAlert() {
    const newAlert = { ...search, locationName: origin.name };
    const prompt = { text: 'Sign in, and we’ll tell you when one is listed' };
    if (requireMember({ routeName: 'Alerts', params: { newAlert }, prompt })) createAlert(newAlert);
  }

  if (isSaved) {
    return (
      <Button
        {...buttonProps}
        label="Alert is on · Manage"
        icon="notifications"
        variant="tinted"
        onPress={() => navigation.navigate('Alerts')}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      label={label}
      icon="notifications-outline"
      disabledReason={disabledReason}
      isBusy={isPending}
      onPress={saveAlert}
    />
  );
}
