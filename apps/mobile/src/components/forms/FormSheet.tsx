import { Sheet } from '@airmark/ui';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedChanges: boolean };

/** A sheet that asks before it calls `onClose` while `hasUnsavedChanges` is true. */
export function FormSheet({ onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={sheetProps.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
