import { EmptyState } from '../components/feedback/EmptyState';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { ReportQueue } from '../components/moderation/ReportQueue';
import { useProfile } from '../hooks/useProfile';

export function AdminReportsScreen() {
  const { data: profile } = useProfile();
  const canModerate = profile?.role === 'moderator' && profile.status === 'active';

  return (
    <ScreenFrame>
      <GradientHeader exitType="back" overline="Moderation" title="Reports" />
      {canModerate ? (
        <ReportQueue />
      ) : (
        <ScrollBody>
          <EmptyState illustration="locked" title="Only moderators can review reports" />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
