import { useState } from 'react';

import { IconButton } from '../common/IconButton';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from './Sheet';

/** A sheet of `actions`, each with the props of `MenuRow`. Choosing one closes the sheet. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {actions.map((action) => (
        <MenuRow key={action.label} {...action} trailing={null} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}

/** An ellipsis button that opens an `ActionSheet`. */
export function ActionMenu({ label = 'More options', variant, ...actionSheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet onClose={() => setIsOpen(false)} {...actionSheetProps} />}
    </>
  );
}
