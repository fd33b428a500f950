import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Column } from '../components/common/Flex';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { SkeletonBlock, SkeletonGroup } from '../components/feedback/SkeletonBlock';
import { ListingEditor } from '../components/give/ListingEditor';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useItem } from '../hooks/useItems';
import { usePassOnListing } from '../hooks/useListingDraft';
import { getDraftKey } from '../stores/listingDraftStore';

const SKELETON_FIELD_COUNT = 4;
const SKELETON_PHOTO_SIZE = 80;

function getHeaderText({ editItemId, previousItemId }) {
  if (editItemId) return { overline: 'Your listing', title: 'Edit details' };
  if (previousItemId) return { overline: 'Its journey continues', title: 'Pass it on' };
  return { overline: 'Free to a family nearby', title: 'Give something' };
}

function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock
        width={SKELETON_PHOTO_SIZE}
        height={SKELETON_PHOTO_SIZE}
        borderRadius={RADII.field}
      />
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={SIZES.field} borderRadius={RADII.field} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

/** `route.params` is `{ editItemId }`, `{ previousItemId }`, `{ defaults }` or absent. */
export function GiveScreen({ route: { params = {} } }) {
  const { editItemId, previousItemId } = params;
  const itemQuery = useItem({ itemId: editItemId }, { placeholderData: keepPreviousData });
  const passOnQuery = usePassOnListing(previousItemId);
  const sourceListing = editItemId ? itemQuery.data?.item : passOnQuery.data?.listing;
  const headerProps = { exitType: 'close', ...getHeaderText(params) };

  if ((editItemId || previousItemId) && !sourceListing) {
    return (
      <ScreenFrame>
        <GradientHeader {...headerProps} />
        <ScrollBody>
          <QueryFallback query={editItemId ? itemQuery : passOnQuery} skeleton={<FormSkeleton />} />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame>
      <ListingEditor
        key={getDraftKey(params)}
        params={params}
        sourceListing={sourceListing}
        headerProps={headerProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.gutter },
});
