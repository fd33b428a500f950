import { useNavigation } from '@react-navigation/native';

import { useRequireMember } from './useRequireMember';

/** Returns `openGive(params?)`, which opens the Give screen, after sign-in for a guest. */
export function useOpenGive() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  return function openGive(params) {
    const prompt = { text: 'Sign in to give something to a neighbor' };
    if (requireMember({ routeName: 'Give', params, prompt })) navigation.navigate('Give', params);
  };
}
