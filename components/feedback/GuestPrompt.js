import { useRequireMember } from '../../hooks/useRequireMember';
import { useUserId } from '../../hooks/useSession';
import { Button } from '../common/Button';
import { EmptyState } from './EmptyState';

/** Explains a tab to a user without an account or profile. Takes the props of `EmptyState`. */
export function GuestPrompt(emptyStateProps) {
  const requireMember = useRequireMember();
  const label = useUserId() ? 'Finish your profile' : 'Sign in';
  return (
    <EmptyState {...emptyStateProps}>
      <Button label={label} onPress={() => requireMember()} />
    </EmptyState>
  );
}
