import { format } from 'date-fns/format';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { GuestPrompt } from '../components/feedback/GuestPrompt';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { SkeletonFamilyCards } from '../components/feedback/SkeletonBlock';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { AboutCard } from '../components/profile/AboutCard';
import { AccountCard } from '../components/profile/AccountCard';
import { MemberSettings } from '../components/profile/MemberSettings';
import { useProfile } from '../hooks/useProfile';
import { useIsMember } from '../hooks/useRequireMember';
import { useUserId } from '../hooks/useSession';

export function AccountScreen({ navigation }) {
  const userId = useUserId();
  const isMember = useIsMember();
  const profileQuery = useProfile();
  const profile = profileQuery.data;

  function renderProfile() {
    if (!isMember) {
      return (
        <GuestPrompt
          illustration="houseWithGarden"
          title="Join your neighbors"
          message="Give, request and chat. Families see only your first name, neighborhood and rough distance."
        />
      );
    }
    if (!profile)
      return (
        <QueryFallback query={profileQuery} skeleton={<SkeletonFamilyCards cardCount={1} />} />
      );
    if (profile.status !== 'deleting') return <MemberSettings profile={profile} />;
    return (
      <EmptyState
        illustration="package"
        title="Your account is partly deleted"
        message="We were interrupted before everything was removed."
      >
        <Button label="Finish deleting" onPress={() => navigation.navigate('DeleteAccount')} />
      </EmptyState>
    );
  }

  return (
    <ScreenFrame>
      <GradientHeader
        title="Profile"
        overline={
          profile
            ? `A neighbor since ${format(profile.createdAt, 'MMMM yyyy')}`
            : 'You and your settings'
        }
      />
      {/* The key resets the scroll position when the account changes. */}
      <ScrollBody key={userId}>
        {renderProfile()}
        <AboutCard />
        {userId && <AccountCard />}
      </ScrollBody>
    </ScreenFrame>
  );
}
