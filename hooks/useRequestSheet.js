import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRequireMember } from './useRequireMember';

/**
 * Returns `{ isOpen, openSheet, closeSheet }` for the Request sheet of `item`. A guest signs in
 * first and returns with the route param `opensRequestSheet`, which is applied once `isLoaded`
 * makes `canRequest` valid for the new user.
 */
export function useRequestSheet({ item, isLoaded, canRequest }) {
  const navigation = useNavigation();
  const { opensRequestSheet } = useRoute().params;
  const requireMember = useRequireMember();
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen && !canRequest) setIsOpen(false);

  useFocusEffect(
    useCallback(() => {
      if (!opensRequestSheet || !isLoaded) return;
      setIsOpen(true);
      navigation.setParams({ opensRequestSheet: false });
    }, [isLoaded, navigation, opensRequestSheet]),
  );

  function openSheet() {
    const isMember = requireMember({
      routeName: 'ItemDetail',
      params: { itemId: item.id, opensRequestSheet: true },
      prompt: { text: 'Sign in to request', itemTitle: item.title, photoUrl: item.photoUrls[0] },
    });
    setIsOpen(isMember);
  }

  const closeSheet = useCallback(() => setIsOpen(false), []);
  return { isOpen, openSheet, closeSheet };
}
