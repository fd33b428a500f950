import { useOfflineReason } from '../../hooks/useAvailability';
import { useShareItem } from '../../hooks/useShareItem';
import { Button } from '../common/Button';

/** Shares the public link of `item`, which is `{ id, title }`. Takes the props of `Button`. */
export function ShareLinkButton({ item, hasIcon = true, ...buttonProps }) {
  const offlineReason = useOfflineReason();
  const shareMutation = useShareItem();
  return (
    <Button
      label="Share link"
      icon={hasIcon ? 'share-outline' : undefined}
      variant="outlined"
      disabledReason={offlineReason}
      isBusy={shareMutation.isPending}
      onPress={() => shareMutation.mutate(item)}
      {...buttonProps}
    />
  );
}
