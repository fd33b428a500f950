import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { SIGN_IN_CODE_TTL_MINUTES } from '@porchling/functions/domain/signInSchema';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStore } from '../stores/sessionStore';
import { clearSignInProgress, useSignInStore } from '../stores/signInStore';
import { isSignInRoute, replaceSignInRoutes } from '../utils/signInRoutes';
import { useProfile } from './useProfile';
import { useUserId } from './useSession';

function replaceSignInScreens(navigation, target) {
  const routes = replaceSignInRoutes(navigation.getState().routes, target);
  navigation.reset({ index: routes.length - 1, routes });
}

/**
 * Keeps the sign-in flow on the screen that the session needs: Sign in for a guest, Profile setup
 * for a user without a profile, and the `signInTarget` for a member.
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
    } else if (profile === null && !isInProfileSetup) {
      replaceSignInScreens(navigation, { routeName: 'ProfileSetup' });
    } else if (isGuest && isInProfileSetup) {
      replaceSignInScreens(navigation, { routeName: 'SignIn' });
    }
  }, [canAdvance, isGuest, isInProfileSetup, navigation, profile]);
}

/** Drops the `signInTarget` and the progress once the flow is complete or has been closed. */
export function useSignInCleanup() {
  const navigation = useNavigation();

  useEffect(() => {
    let wasFlowOpen = false;

    function handleStateChange() {
      const isFlowOpen = navigation.getRootState().routes.some(isSignInRoute);
      if (wasFlowOpen && !isFlowOpen) clearSignInProgress();
      wasFlowOpen = isFlowOpen;
    }

    handleStateChange();
    return navigation.addListener('state', handleStateChange);
  }, [navigation]);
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
