import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAvailability';
import { Column, Row } from '../common/Flex';
import { EmptyState } from '../feedback/EmptyState';
import { QueryFallback } from '../feedback/QueryFallback';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { JourneySkeleton } from '../journeys/JourneyTimeline';
import { GradientHeader } from '../layout/GradientHeader';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ScrollBody } from '../layout/ScrollBody';
import { BrowseNearbyButton } from './BrowseNearbyButton';
import { ItemDetailLayout } from './ItemDetailLayout';
import { useGallerySize } from './ItemGallery';

function ItemDetailSkeleton({ query }) {
  const gallerySize = useGallerySize();
  return (
    <ItemDetailLayout query={query} gallery={<SkeletonBlock {...gallerySize} borderRadius={0} />}>
      <Column>
        <SkeletonBlock width="70%" height={SPACING.xl} />
        <SkeletonBlock width="85%" />
        <Row gap="sm">
          {['16%', '20%', '32%'].map((width) => (
            <SkeletonBlock key={width} width={width} height={SPACING.xl} />
          ))}
        </Row>
        <SkeletonBlock />
      </Column>
      <JourneySkeleton />
    </ItemDetailLayout>
  );
}

/** The whole screen while there is no item to show: loading, offline, failed or not found. */
export function ItemDetailFallback({ query, isNotFound }) {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return <ItemDetailSkeleton query={query} />;

  return (
    <ScreenFrame>
      <GradientHeader title="Listing" exitType="back" />
      <ScrollBody>
        {isNotFound ? (
          <EmptyState
            illustration="magnifyingGlass"
            title="This item is no longer here"
            message="It may have been removed, or the link may be incomplete."
          >
            <BrowseNearbyButton />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
