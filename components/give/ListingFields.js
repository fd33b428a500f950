import { CONDITION_LABELS } from '@porchling/functions/domain/categories';
import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { getTitlePresets } from '@porchling/functions/domain/titleSuggestions';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { editField, getValueSource } from '../../utils/listingDraft';
import { Chip, ChipScroller } from '../common/Chip';
import { Row } from '../common/Flex';
import { Tag } from '../common/Tag';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';
import { SegmentedControl } from '../forms/SegmentedControl';
import { AgeField } from './AgeField';
import { CategoryField } from './CategoryField';
import { SafetyChecklist } from './SafetyChecklist';

/** Below these widths, at the default text size, the two fields take a line each. */
const MIN_AGE_WIDTH = 140;
const MIN_CONDITION_WIDTH = 168;

const CONDITION_OPTIONS = Object.entries(CONDITION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const VALUE_SOURCE_TAGS = {
  suggestion: { icon: 'sparkles', label: 'Suggested' },
  default: { icon: 'repeat', label: 'Same as last', tone: 'warning' },
};

function TitlePresets({ category, photos, onSelect }) {
  return (
    <FieldFrame label="Title ideas">
      <ChipScroller key={category}>
        {getTitlePresets(category, photos[0]?.analysis?.colorName).map((title) => (
          <Chip key={title} icon="sparkles-outline" label={title} onPress={() => onSelect(title)} />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}

/** Every field of a listing but its photos. `draft` holds the values, and `form` their errors. */
export function ListingFields({ draft, form }) {
  const { values, photos, checklist, changeDraft } = draft;
  const { errors } = form.formState;
  const { fontScale } = useWindowDimensions();

  function getFieldProps(name) {
    const tagProps = VALUE_SOURCE_TAGS[getValueSource(draft, name)];
    return {
      value: values[name],
      errorMessage: errors[name]?.message,
      accessory: tagProps && <Tag {...tagProps} style={styles.tag} />,
    };
  }

  function createChangeHandler(name) {
    return (value) => changeDraft(editField, name, value);
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('title')}
        control={form.control}
        name="title"
        label="Title"
        placeholder="What are you giving?"
        characterLimit={TEXT_LIMITS.title.max}
        autoComplete="off"
        // The field grows, so that a long title can be read whole.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.titleInput}
        onChangeText={createChangeHandler('title')}
      />
      <CategoryField {...getFieldProps('category')} onChange={createChangeHandler('category')} />
      {values.category && !values.title && (
        <TitlePresets
          category={values.category}
          photos={photos}
          onSelect={createChangeHandler('title')}
        />
      )}
      <Row wraps style={styles.fieldRow}>
        <AgeField
          {...getFieldProps('ageRange')}
          category={values.category}
          onChange={createChangeHandler('ageRange')}
          style={[styles.rowField, { flexBasis: MIN_AGE_WIDTH * fontScale }]}
        />
        <FieldFrame
          label="Condition"
          style={[styles.rowField, { flexBasis: MIN_CONDITION_WIDTH * fontScale }]}
        >
          <SegmentedControl
            label="Condition"
            options={CONDITION_OPTIONS}
            value={values.condition}
            onChange={createChangeHandler('condition')}
          />
        </FieldFrame>
      </Row>
      {checklist && <SafetyChecklist draft={draft} />}
      <FormTextField
        {...getFieldProps('description')}
        control={form.control}
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="Any wear, missing parts or happy memories?"
        characterLimit={TEXT_LIMITS.description.max}
        autoComplete="off"
        onChangeText={createChangeHandler('description')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The tag is taller than a label, and must not move the field when it appears.
  tag: { marginVertical: -SPACING.xxs },
  titleInput: { minHeight: SIZES.field },
  fieldRow: { alignItems: 'flex-start', rowGap: SPACING.lg, columnGap: SPACING.gutter },
  rowField: { flexGrow: 1, flexShrink: 1 },
});
