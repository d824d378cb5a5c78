import type { ComponentType } from 'react';

export type DatePickerProps = {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
