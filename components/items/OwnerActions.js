import { isTransitionAllowed } from '@porchling/functions/domain/itemStatus';
import { StyleSheet } from 'react-native';

import { useDisabledReason, useOfflineReason } from '../../hooks/useAvailability';
import { useWithdrawItem } from '../../hooks/useItems';
import { useOpenGive } from '../../hooks/useOpenGive';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';

/** Edit and Withdraw, where the status of the own `item` allows them. */
export function OwnerActions({ item }) {
  const openGive = useOpenGive();
  const withdrawal = useWithdrawItem();
  const disabledReason = useDisabledReason();
  const offlineReason = useOfflineReason();

  if (!isTransitionAllowed(item.status, 'withdraw')) return null;
  return (
    <Row wraps>
      {isTransitionAllowed(item.status, 'edit') && (
        <Button
          isCompact
          label="Edit"
          icon="create-outline"
          variant="surface"
          disabledReason={disabledReason}
          onPress={() => openGive({ editItemId: item.id })}
          style={styles.button}
        />
      )}
      <Button
        isCompact
        label="Withdraw"
        icon="archive-outline"
        variant="surface"
        disabledReason={offlineReason}
        isBusy={withdrawal.isPending}
        onPress={() => withdrawal.runMutation(item)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
