import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import {
  formatPickerValue,
  getDateBounds,
  parsePickerValue,
} from './pickerValue';

/** The iOS picker is an inline view, so a sheet supplies the title and the buttons. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(() =>
    parsePickerValue(mode, props.value),
  );

  return (
    <BottomSheet isVisible title={props.title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selection}
        {...getDateBounds(props)}
        minuteInterval={props.minuteInterval}
        locale={props.locale === 'ar' ? 'ar-EG' : 'en-US'}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
      <Button
        label={props.confirmLabel}
        onPress={() => onConfirm(formatPickerValue(mode, selection))}
      />
      <Button variant="text" label={props.cancelLabel} onPress={onCancel} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
