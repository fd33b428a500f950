import { useNavigation } from '@react-navigation/native';

import { setSignInTarget } from '../stores/sessionStore';
import { useProfile } from './useProfile';
import { useUserId } from './useSession';

/** Returns true for a signed-in user, unless the profile is known to be missing. */
export function useIsMember() {
  const userId = useUserId();
  const { data: profile } = useProfile();
  return Boolean(userId) && profile !== null;
}

/**
 * Returns `requireMember(signInTarget?)`, which returns true for a member. For anyone else it opens
 * Sign in or Profile setup and returns false; `signInTarget` opens when those are complete.
 * `signInTarget` is `{ routeName, params?, prompt?: { text, itemTitle?, photoUrl? } }`.
 */
export function useRequireMember() {
  const navigation = useNavigation();
  const userId = useUserId();
  const isMember = useIsMember();

  return function requireMember(signInTarget = null) {
    if (isMember) return true;
    setSignInTarget(signInTarget);
    navigation.navigate(userId ? 'ProfileSetup' : 'SignIn');
    return false;
  };
}
