import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/platform/date-picker/DatePicker';

export function FakeDatePicker({ onConfirm }: DatePickerProps): ReactElement {
  return <TextInput testID="date-picker" onChangeText={text => onConfirm(parseISO(text))} />;
}
