import { useMutation } from '@tanstack/react-query';
import { Share } from 'react-native';

import { useCallFunction } from './useCallable';

/** Returns a mutation of `{ id, title }` that opens the system share sheet with the item's link. */
export function useShareItem() {
  const sendCall = useCallFunction();
  return useMutation({
    async mutationFn({ id, title }) {
      const { url } = await sendCall('createShareLink', { itemId: id });
      // Android ignores the `url` option.
      await Share.share({ message: `Free on Porchling: ${title}\n${url}` });
    },
  });
}
