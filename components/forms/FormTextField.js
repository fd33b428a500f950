import { Controller } from 'react-hook-form';

import { TextField } from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, onChangeText, ...textFieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...textFieldProps}
        />
      )}
    />
  );
}
