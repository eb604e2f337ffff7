import { type ReactElement, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/device/dateTimePicker';

/** A test types the value into `date-time-picker-input` and presses `date-time-picker-confirm`. */
export function FakeDateTimePicker({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);

  return (
    <View>
      <TextInput
        testID="date-time-picker-input"
        value={selection}
        onChangeText={setSelection}
      />
      <Button
        testID="date-time-picker-confirm"
        title={confirmLabel}
        onPress={() => onConfirm(selection)}
      />
      <Button title={cancelLabel} onPress={onCancel} />
    </View>
  );
}
