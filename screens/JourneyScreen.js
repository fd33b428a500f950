import { StyleSheet } from 'react-native';

import { Column } from '../components/common/Flex';
import { PhotoThumbnail } from '../components/common/Photo';
import { CenteredMessage } from '../components/feedback/EmptyState';
import { Illustration } from '../components/feedback/Illustration';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { SkeletonBlock } from '../components/feedback/SkeletonBlock';
import { JourneySkeleton, JourneyTimeline } from '../components/journeys/JourneyTimeline';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { RADII, SPACING } from '../constants/theme';
import { useJourney } from '../hooks/useJourney';
import { formatCount } from '../utils/labels';

const IMAGE_SIZE = 132;

function JourneySummary({ homeCount, photoUrl }) {
  return (
    <Column gap="lg" style={styles.summary}>
      {photoUrl ? (
        <PhotoThumbnail photoUrl={photoUrl} size={IMAGE_SIZE} />
      ) : (
        <Illustration name="houseWithGarden" maxSize={IMAGE_SIZE} />
      )}
      <CenteredMessage
        title={`Loved by ${formatCount(homeCount, 'family', 'families')}`}
        message="Each new home keeps it out of landfill."
      />
    </Column>
  );
}

function SummarySkeleton() {
  return (
    <Column gap="lg" style={styles.summary}>
      <SkeletonBlock width={IMAGE_SIZE} height={IMAGE_SIZE} borderRadius={RADII.field} />
      <SkeletonBlock width="55%" height={SPACING.xl} />
      <SkeletonBlock width="75%" />
    </Column>
  );
}

export function JourneyScreen({ route }) {
  const { journeyId, title, photoUrl } = route.params;
  const query = useJourney(journeyId);
  const journey = query.data;

  return (
    <ScreenFrame>
      <GradientHeader exitType="back" overline="From family to family" title={title ?? 'Journey'} />
      <ScrollBody>
        {journey ? (
          <>
            <JourneySummary homeCount={journey.homeCount} photoUrl={photoUrl} />
            <JourneyTimeline journey={journey} />
          </>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<JourneySkeleton header={<SummarySkeleton />} />}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: SPACING.sm },
});
