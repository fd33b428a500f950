import { openReportSheet } from '../stores/reportStore';
import { useOfflineReason } from './useAvailability';
import { useBlockUser } from './useBlocks';
import { useRequireMember } from './useRequireMember';

const SIGN_IN_PROMPT = { text: 'Sign in to report or block' };

/**
 * Returns the Report and Block actions of an `ActionMenu`, for the user `userId` and their item
 * `itemId`. A deleted user, whose `firstName` is null, has none.
 */
export function useSafetyActions({ userId, firstName, itemId, threadId, onBlocked }) {
  const offlineReason = useOfflineReason();
  const requireMember = useRequireMember();
  const blockUser = useBlockUser();
  if (!userId || !firstName) return [];

  const user = { userId, firstName, onBlocked };
  const signInTarget = itemId
    ? { routeName: 'ItemDetail', params: { itemId }, prompt: SIGN_IN_PROMPT }
    : null;
  const actions = [
    itemId && {
      label: 'Report this item',
      icon: 'flag-outline',
      onPress: () => openReportSheet({ ...user, targetType: 'item', targetId: itemId }),
    },
    {
      label: `Report ${firstName}`,
      icon: 'alert-circle-outline',
      onPress: () => openReportSheet({ ...user, targetType: 'user', targetId: userId, threadId }),
    },
    {
      label: `Block ${firstName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockUser(user),
    },
  ];

  return actions.filter(Boolean).map((action) => ({
    ...action,
    disabledReason: offlineReason,
    onPress() {
      if (requireMember(signInTarget)) action.onPress();
    },
  }));
}
