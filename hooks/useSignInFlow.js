import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { SIGN_IN_CODE_TTL_MINUTES } from '@porchling/functions/domain/signInSchema';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStore } from '../stores/sessionStore';
import { clearSignInProgress, useSignInStore } from '../stores/signInStore';
import { findSignInStartIndex, replaceSignInRoutes } from '../utils/signInRoutes';
import { useProfile } from './useProfile';
import { useUserId } from './useSession';

/** The header button and Android Back dispatch "GO_BACK". The iOS swipe dispatches "POP". */
const DISMISSAL_ACTION_TYPES = ['GO_BACK', 'POP'];

function replaceSignInScreens(navigation, target) {
  const routes = replaceSignInRoutes(navigation.getState().routes, target);
  navigation.reset({ index: routes.length - 1, routes });
}

/**
 * Keeps the sign-in flow on the screen that the session needs: Sign in for a guest, Profile setup
 * for a user without a profile, and the `signInTarget` for a member. Dismissing the flow's first
 * screen drops the target.
 */
export function useSignInFlow({ isPaused = false } = {}) {
  const navigation = useNavigation();
  const route = useRoute();
  const canAdvance = useIsFocused() && !isPaused;
  const { data: profile } = useProfile();
  const isGuest = useUserId() === null;
  const isInProfileSetup = route.name === 'ProfileSetup';

  useEffect(() => {
    // `useIsFocused` lags one render behind a reset, and `navigation.isFocused()` does not.
    if (!canAdvance || !navigation.isFocused()) return;
    if (profile) {
      replaceSignInScreens(navigation, useSessionStore.getState().signInTarget);
      clearSignInProgress();
    } else if (profile === null && !isInProfileSetup) {
      replaceSignInScreens(navigation, { routeName: 'ProfileSetup' });
    } else if (isGuest && isInProfileSetup) {
      replaceSignInScreens(navigation, { routeName: 'SignIn' });
    }
  }, [canAdvance, isGuest, isInProfileSetup, navigation, profile]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        const { routes } = navigation.getState();
        const isFirstScreen = routes[findSignInStartIndex(routes)].key === route.key;
        if (isFirstScreen && DISMISSAL_ACTION_TYPES.includes(action.type)) clearSignInProgress();
      }),
    [navigation, route.key],
  );
}

/** At launch, reopens the sign-in that a restart interrupted, unless a link opened another screen. */
export function useSignInResumption() {
  const navigation = useNavigation();

  useEffect(() => {
    if (navigation.getRootState().routes.at(-1).name !== 'Tabs') return;
    const { userId, signInTarget } = useSessionStore.getState();
    const { sentCode } = useSignInStore.getState();
    const isCodeValid =
      sentCode && Date.now() < sentCode.sentAt + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS;

    if (signInTarget) navigation.navigate('SignIn');
    if (isCodeValid && !userId) navigation.navigate('SignInCode', { email: sentCode.email });
  }, [navigation]);
}
