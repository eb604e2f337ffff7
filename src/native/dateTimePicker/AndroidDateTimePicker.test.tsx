import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DateTimePickerProps = {
  mode: 'time',
  value: '09:00',
  locale: 'en',
  title: 'Start',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('confirms the selection as a wall-clock time', async () => {
  await render(<AndroidDateTimePicker {...props} />);

  const date = new Date(2001, 0, 15, 17, 30);
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall ?? [];
  options?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(props.onConfirm).toHaveBeenCalledWith('17:30');
});

test('does not reopen the dialog when its parent renders', async () => {
  const { rerender } = await render(<AndroidDateTimePicker {...props} />);

  await rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
