import { StyleSheet } from 'react-native';

import { useDisabledReason, useOfflineReason } from '../../hooks/useAvailability';
import { useRenewItem, useWithdrawItem } from '../../hooks/useItems';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { Banner } from '../feedback/Banner';

export function RenewalPrompt({ item }) {
  const offlineReason = useOfflineReason();
  const disabledReason = useDisabledReason();
  const renewal = useRenewItem();
  const withdrawal = useWithdrawItem();

  return (
    <>
      <Banner
        icon="hourglass-outline"
        title="Still have it?"
        message="Renewing moves it to the top of Browse."
      />
      <Row wraps gap="sm">
        <Button
          isCompact
          variant="surface"
          label="Withdraw"
          accessibilityLabel={`Withdraw: ${item.title}`}
          disabledReason={offlineReason}
          disabled={renewal.isPending}
          isBusy={withdrawal.isPending}
          onPress={() => withdrawal.runMutation(item)}
          style={styles.button}
        />
        <Button
          isCompact
          label="Renew"
          accessibilityLabel={`Renew: ${item.title}`}
          disabledReason={disabledReason}
          disabled={withdrawal.isPending}
          isBusy={renewal.isPending}
          onPress={() => renewal.runMutation(item)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
