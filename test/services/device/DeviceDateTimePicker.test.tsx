import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '@/services/device/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn().mockResolvedValue(true) },
}));

const PICKED_DATE = new Date('2026-05-01T09:00Z');
const options = {
  mode: 'date',
  value: new Date('2026-05-06T14:30Z'),
  maximumDate: new Date('2026-05-06T23:59Z'),
};
const props = {
  ...options,
  is24Hour: true,
  firstDayOfWeek: 1,
  onValueChange: jest.fn(),
  onDismiss: jest.fn(),
};

if (Platform.OS === 'android') {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  test('opens the dialog once, however often it renders', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    await screen.rerender(<DeviceDateTimePicker {...props} value={new Date()} />);

    expect(openDialog.mock.calls).toMatchObject([
      [{ ...options, is24Hour: true, firstDayOfWeek: 1 }],
    ]);
  });

  test('reports the confirmed value', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    openDialog.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(props.onValueChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('closes the dialog when its form closes', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
  });

  test('reports a dismissal', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    openDialog.mock.lastCall[0].onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  test('shows a spinner with the value and its upper limit', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    expect(screen.root.props).toMatchObject({ ...options, display: 'spinner' });
  });

  test('reports each value that the spinner stops on', async () => {
    await render(<DeviceDateTimePicker {...props} />);

    await fireEvent(screen.root, 'valueChange', {}, PICKED_DATE);

    expect(props.onValueChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
}
