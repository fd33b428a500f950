import { GuestPrompt } from '../components/feedback/GuestPrompt';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { LandfillTotals } from '../components/myLoop/LandfillTotals';
import { LoopSegments } from '../components/myLoop/LoopSegments';
import { UpdatesButton } from '../components/updates/UpdatesButton';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useProfile } from '../hooks/useProfile';
import { useIsMember } from '../hooks/useRequireMember';

function GuestLoop() {
  return (
    <ScreenFrame>
      <GradientHeader overline="Give, receive, pass it on" title="My loop" />
      <ScrollBody>
        <GuestPrompt
          illustration="seedling"
          title="Keep good things going around"
          message="Follow what you give, ask for and receive, and see how much you’ve kept out of landfill."
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

function formatGreeting({ firstName, givenItemCount }) {
  return `${givenItemCount > 0 ? 'Thank you' : 'Welcome'}, ${firstName}`;
}

export function MyLoopScreen({ navigation, route }) {
  const isMember = useIsMember();
  const { data: profile } = useProfile();
  // In a short window the totals scroll away, to leave room for the list.
  const areTotalsFixed = !useIsShortWindow();
  if (!isMember) return <GuestLoop />;

  const totals = profile && <LandfillTotals profile={profile} isInHeader={areTotalsFixed} />;
  return (
    <ScreenFrame>
      <GradientHeader
        overline={profile && formatGreeting(profile)}
        title="My loop"
        trailing={<UpdatesButton />}
      >
        {areTotalsFixed && totals}
      </GradientHeader>
      <LoopSegments
        segment={route.params?.segment ?? 'giving'}
        onSegmentChange={(segment) => navigation.setParams({ segment })}
        header={!areTotalsFixed && totals}
      />
    </ScreenFrame>
  );
}
