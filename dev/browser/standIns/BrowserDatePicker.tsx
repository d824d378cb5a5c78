import { Dialog } from '@airmark/ui';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/date-picker/DatePicker';

function formatInputDate(date: Date | undefined): string {
  return date ? format(date, 'yyyy-MM-dd') : '';
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [input, setInput] = useState({ value: formatInputDate(props.initialDate), isValid: true });
  return (
    <Dialog
      title={props.title}
      confirmAction={{
        label: props.confirmLabel,
        isDisabled: !input.isValid,
        onPress: () => props.onConfirm(parseISO(input.value)),
      }}
      cancelLabel={props.cancelLabel}
      onCancel={props.onCancel}
    >
      <input
        required
        type="date"
        aria-label={props.title}
        value={input.value}
        min={formatInputDate(props.minimumDate)}
        max={formatInputDate(props.maximumDate)}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        className="min-h-13 rounded-field bg-surface px-4 font-medium text-body text-foreground"
      />
    </Dialog>
  );
}
