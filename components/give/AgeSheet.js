import { zodResolver } from '@hookform/resolvers/zod';
import { getAgeOptions } from '@porchling/functions/domain/ageOptions';
import { listingDetailsSchema } from '@porchling/functions/domain/listingSchema';
import { useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { FormTextField } from '../forms/FormTextField';
import { Sheet } from '../overlays/Sheet';

const typedSizeSchema = z.object({ ageRange: listingDetailsSchema.shape.ageRange });

function TypedSizeForm({ initialText, onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedSizeSchema),
    defaultValues: { ageRange: initialText },
  });
  const submitForm = handleSubmit(({ ageRange }) => onSubmit(ageRange));
  return (
    <>
      <FormTextField
        control={control}
        name="ageRange"
        label="Or type it from the tag"
        placeholder="6X, shoe 8C, 2–4 yrs"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Use this size" variant="tinted" onPress={submitForm} />
    </>
  );
}

/** The one-tap ages or sizes of `category`, and a field for any other. */
export function AgeSheet({ category, value, onSelect, onClose }) {
  const options = getAgeOptions(category);
  // Above the keyboard, the chips would push the field and its button out of view.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Sheet title="Who will it fit?" subtitle="Families search by age and size." onClose={onClose}>
      {!isKeyboardVisible && (
        <ChipGroup role="radiogroup" aria-label="Common sizes">
          {options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              isSelected={option === value}
              onPress={() => onSelect(option)}
            />
          ))}
        </ChipGroup>
      )}
      <TypedSizeForm initialText={options.includes(value) ? '' : value} onSubmit={onSelect} />
    </Sheet>
  );
}
