import { OFFLINE_MESSAGE } from '../../constants/errorMessages';
import { useIsOnline } from '../../hooks/useAvailability';
import { useShareItem } from '../../hooks/useShareItem';
import { Button } from '../common/Button';

/** Shares the public link of `item`, which is `{ id, title }`. Takes the props of `Button`. */
export function ShareLinkButton({ item, hasIcon = true, disabled = false, ...buttonProps }) {
  const isOnline = useIsOnline();
  const shareMutation = useShareItem();
  return (
    <Button
      label="Share link"
      icon={hasIcon ? 'share-outline' : undefined}
      variant="outlined"
      accessibilityHint={isOnline ? undefined : OFFLINE_MESSAGE}
      disabled={disabled || !isOnline}
      isBusy={shareMutation.isPending}
      onPress={() => shareMutation.mutate(item)}
      {...buttonProps}
    />
  );
}
