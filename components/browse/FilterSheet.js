import { StyleSheet, useWindowDimensions } from 'react-native';

import { AGE_OPTIONS, CATEGORY_OPTIONS } from '../../constants/filterOptions';
import { clearBrowseFilters, setBrowseFilters, useBrowseStore } from '../../stores/browseStore';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { PickerField } from '../forms/PickerField';
import { Sheet } from '../overlays/Sheet';
import { BrowseRadiusSlider } from './BrowseRadiusSlider';

/** Below this width at the default text size, each picker moves to its own line. */
const MIN_PICKER_WIDTH = 160;

export function FilterSheet({ onClose }) {
  const { category, ageRange } = useBrowseStore();
  const { fontScale } = useWindowDimensions();
  const pickerStyle = [styles.control, { flexBasis: MIN_PICKER_WIDTH * fontScale }];

  return (
    <Sheet title="Filters" onClose={onClose}>
      <BrowseRadiusSlider />
      <Row wraps>
        <PickerField
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => setBrowseFilters({ category: value })}
          style={pickerStyle}
        />
        <PickerField
          label="Age"
          options={AGE_OPTIONS}
          value={ageRange}
          onChange={(value) => setBrowseFilters({ ageRange: value })}
          style={pickerStyle}
        />
      </Row>
      <Row wraps>
        {Boolean(category || ageRange) && (
          <Button
            label="Clear filters"
            variant="outlined"
            onPress={clearBrowseFilters}
            style={styles.control}
          />
        )}
        <Button label="Show items" onPress={onClose} style={styles.control} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexShrink: 1 },
});
