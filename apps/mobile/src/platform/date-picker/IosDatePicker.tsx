import { Dialog, useThemeName } from '@airmark/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from './DatePicker';

/** iOS has a picker view but no dialog for it. Its wheels reach a birth year faster than a calendar. */
export function IosDatePicker({
  title,
  confirmLabel,
  cancelLabel,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const themeName = useThemeName();
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog
      title={title}
      confirmAction={{ label: confirmLabel, onPress: () => onConfirm(date) }}
      cancelLabel={cancelLabel}
      onCancel={onCancel}
    >
      {/* The wheels have a fixed width, which exceeds the dialog's content on a small phone. */}
      <View className="-mx-5 items-center overflow-hidden">
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant={themeName}
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </View>
    </Dialog>
  );
}
