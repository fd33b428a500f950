import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { Celebration } from '../feedback/Celebration';
import { Sheet } from '../overlays/Sheet';

/** `addedWeightKg` is 0 when the giver was already credited for this item's journey. */
export function HandOverSheet({ thread, addedWeightKg, onClose }) {
  const navigation = useNavigation();
  return (
    <Sheet title="Handed over!" onClose={onClose}>
      <Celebration
        illustration="seedling"
        title={addedWeightKg > 0 ? `+${addedWeightKg} kg kept out of landfill` : 'Loved once more'}
        message={`“${thread.itemTitle}” has a new home with ${thread.otherFamily.firstName}. Thank you!`}
      />
      <Column gap="sm">
        <Button
          label="See your total"
          onPress={() => navigation.popTo('Tabs', { screen: 'MyLoop' })}
        />
        <Button label="Done" variant="plain" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
