import { useState } from 'react';

import { SelectField } from '../forms/SelectField';
import { AgeSheet } from './AgeSheet';

/** Shows the listing's age range, which is called a size for clothes, and opens `AgeSheet`. */
export function AgeField({ category, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectAgeRange(ageRange) {
    setIsOpen(false);
    onChange(ageRange);
  }

  return (
    <>
      <SelectField
        label={category === 'clothes' ? 'Size' : 'Age'}
        value={value}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <AgeSheet
          category={category}
          value={value}
          onSelect={selectAgeRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
