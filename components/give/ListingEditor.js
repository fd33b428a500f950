import { StyleSheet } from 'react-native';

import { useListingDraft } from '../../hooks/useListingDraft';
import { useListingForm } from '../../hooks/useListingForm';
import { usePhotoAnalysis } from '../../hooks/usePhotoAnalysis';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useSubmitListing } from '../../hooks/useSubmitListing';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { StatusBanner } from '../feedback/StatusBanner';
import { GradientHeader } from '../layout/GradientHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { SafetyReminder } from '../safety/SafetyReminder';
import { ListingFields } from './ListingFields';
import { PhotoField } from './PhotoField';
import { SubmitBar } from './SubmitBar';

/** The header and form of the Give route with `params`. An edit or a pass-on has a `sourceListing`. */
export function ListingEditor({ params, sourceListing, headerProps }) {
  const draft = useListingDraft(params, sourceListing);
  const form = useListingForm(draft.values);
  const { uploads, waitForPhotoUrls } = usePhotoUploads(draft);
  const submission = useSubmitListing({ params, draft, form, waitForPhotoUrls });
  usePhotoAnalysis(draft);

  const isEdit = Boolean(params.editItemId);
  const savedDraftHeaderProps = {
    overline: 'Draft saved',
    trailing: (
      <IconButton
        icon="trash-outline"
        label="Discard draft"
        variant="header"
        disabled={submission.isPending}
        onPress={draft.discardDraft}
      />
    ),
  };

  return (
    <>
      <GradientHeader {...headerProps} {...(draft.isSaved && !isEdit && savedDraftHeaderProps)} />
      <ScrollBody
        footer={
          <SubmitBar
            isEdit={isEdit}
            draft={draft}
            uploads={uploads}
            errors={form.formState.errors}
            submission={submission}
          />
        }
      >
        <StatusBanner
          offlineMessage={
            isEdit
              ? 'You’re offline. Save your changes when you reconnect.'
              : 'You’re offline. Your draft is saved on this phone.'
          }
        />
        <Column
          gap="lg"
          collapsable={false}
          aria-hidden={submission.isPending}
          style={submission.isPending && styles.submittingFields}
        >
          <PhotoField params={params} draft={draft} uploads={uploads} />
          <ListingFields draft={draft} form={form} />
          {!draft.checklist && <SafetyReminder listing={draft.values} />}
        </Column>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  // A change made during a submission would not be part of it.
  submittingFields: { pointerEvents: 'none' },
});
