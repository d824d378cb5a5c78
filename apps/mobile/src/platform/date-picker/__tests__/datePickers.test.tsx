import { UiProvider } from '@airmark/ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { common } from '@/i18n/en/common';

import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) },
}));

const INITIAL_DATE = new Date(2008, 0, 1);
const SELECTED_DATE = new Date(2009, 4, 17);
const DATE_RANGE = { minimumDate: new Date(1920, 0, 1), maximumDate: new Date(2026, 2, 16) };
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };

function buildProps() {
  return {
    title: 'Date of birth',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    initialDate: INITIAL_DATE,
    ...DATE_RANGE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('IosDatePicker', () => {
  function renderPicker() {
    const props = buildProps();
    render(
      <UiProvider labels={common}>
        <IosDatePicker {...props} />
      </UiProvider>,
    );
    const [pickerProps] = jest.mocked(DateTimePicker).mock.lastCall!;
    return { ...props, pickerProps };
  }

  it('starts on the initial date, within the range', () => {
    expect(renderPicker().pickerProps).toMatchObject({ value: INITIAL_DATE, ...DATE_RANGE });
  });

  it('reports the selected date only when it is confirmed', () => {
    const { pickerProps, onConfirm } = renderPicker();

    act(() => pickerProps.onValueChange?.(CHANGE_EVENT, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('reports a cancellation', () => {
    const { onCancel } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('AndroidDatePicker', () => {
  function renderPicker() {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);
    const [dialogOptions] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    return { ...props, dialogOptions };
  }

  it('starts on the initial date, within the range', () => {
    expect(renderPicker().dialogOptions).toMatchObject({ value: INITIAL_DATE, ...DATE_RANGE });
  });

  it('does not reopen the dialog when it renders again', () => {
    renderPicker();

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selected date to the latest callback', () => {
    const { dialogOptions } = renderPicker();
    const latestProps = buildProps();
    screen.rerender(<AndroidDatePicker {...latestProps} />);

    dialogOptions.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('reports a dismissal as a cancellation', () => {
    const { dialogOptions, onCancel } = renderPicker();

    dialogOptions.onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker();
    jest.clearAllMocks();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
