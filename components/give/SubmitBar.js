import { useDisabledReason } from '../../hooks/useAvailability';
import { formatCount } from '../../utils/labels';
import { Button } from '../common/Button';
import { ErrorBanner } from '../feedback/Banner';
import { FooterBar } from '../layout/FooterBar';

/** In the order of the form. */
const FIELD_NOUNS = {
  title: 'title',
  category: 'category',
  ageRange: 'age or size',
  description: 'description',
};

/** Returns what the user must do before the button is enabled, or null. */
function getRequiredStep({ photos, uncheckedCount }, uploads) {
  if (photos.length === 0) return 'Add a photo';
  if (photos.some(({ id }) => uploads[id]?.error)) return 'Fix the marked photo';
  return uncheckedCount > 0 ? `Tick ${formatCount(uncheckedCount, 'more safety check')}` : null;
}

/** The button that posts or saves the listing, with the reason when it is disabled. */
export function SubmitBar({ isEdit, draft, uploads, errors, submission }) {
  const unavailableReason = useDisabledReason();
  const verb = isEdit ? 'save' : 'post';
  const requiredStep = getRequiredStep(draft, uploads);
  const disabledReason = unavailableReason ?? (requiredStep && `${requiredStep} to ${verb}`);

  function getHint() {
    if (disabledReason) return disabledReason;
    if (submission.isPending && Object.keys(uploads).length > 0) return 'Finishing your photos…';
    const invalidName = Object.keys(FIELD_NOUNS).find((name) => errors[name]);
    return invalidName && `Check the ${FIELD_NOUNS[invalidName]} to ${verb}`;
  }

  return (
    <FooterBar hint={getHint()}>
      {!disabledReason && <ErrorBanner message={errors.root?.message} />}
      <Button
        label={isEdit ? 'Save changes' : 'Post for free'}
        disabledReason={disabledReason}
        isBusy={submission.isPending}
        onPress={submission.submitForm}
      />
    </FooterBar>
  );
}
