import { Controller, useFormState } from 'react-hook-form';

import { useOfflineReason } from '../../hooks/useAvailability';
import { useSaveProfile } from '../../hooks/useProfile';
import { setSubmissionError } from '../../utils/formErrors';
import { playSuccessHaptic } from '../../utils/haptics';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Banner, ErrorBanner } from '../feedback/Banner';
import { FormTextField } from '../forms/FormTextField';
import { RadiusSlider } from '../forms/RadiusSlider';
import { FooterBar } from '../layout/FooterBar';
import { ScrollBody } from '../layout/ScrollBody';
import { AreaField } from './AreaField';

/** The fields and submit button of a `useProfileForm` form. `children` go below the fields. */
export function ProfileForm({ form, submitLabel, children }) {
  const { control } = form;
  const { defaultValues, errors, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const offlineReason = useOfflineReason();
  const saveProfile = useSaveProfile();

  function setLocation({ name, lat, lng }) {
    for (const [fieldName, value] of Object.entries({ neighborhoodName: name, lat, lng })) {
      form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  const submitProfile = form.handleSubmit(async (profile) => {
    try {
      await saveProfile.mutateAsync(profile);
      playSuccessHaptic();
    } catch (error) {
      setSubmissionError(form, error);
    }
  });

  const footer = (
    <FooterBar hint={offlineReason}>
      <ErrorBanner message={errors.root?.message} />
      <Button
        label={submitLabel}
        disabledReason={offlineReason}
        isBusy={isSubmitting || isSubmitSuccessful}
        onPress={submitProfile}
      />
    </FooterBar>
  );

  return (
    <ScrollBody footer={footer}>
      <Banner
        icon="lock-closed"
        tone="accent"
        message="Other families see only your first name, neighborhood and rough distance."
      />
      <FormTextField
        control={control}
        name="firstName"
        label="First name"
        hint="Neighbors see this, so leave out your last name."
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AreaField
        initialAreaName={defaultValues.lat === undefined ? null : defaultValues.neighborhoodName}
        isMissing={Boolean(errors.lat)}
        onSelect={setLocation}
      />
      <FormTextField
        control={control}
        name="neighborhoodName"
        label="Neighborhood name"
        hint="Call it what your neighbors call it."
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Card>
        <Controller
          control={control}
          name="radiusMi"
          render={({ field }) => (
            <RadiusSlider
              label="Browsing distance"
              radiusMi={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {children}
    </ScrollBody>
  );
}
