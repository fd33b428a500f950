import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useProfile } from '../../hooks/useProfile';
import { EmptyState } from '../feedback/EmptyState';
import { QueryFallback } from '../feedback/QueryFallback';

/** Shown from the moment that a user is signed in until the profile has loaded. */
export function SignInProgress() {
  const { colors } = useTheme();
  return (
    <QueryFallback
      query={useProfile()}
      skeleton={
        <EmptyState illustration="wavingHand" title="Signing you in…">
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </EmptyState>
      }
    />
  );
}
