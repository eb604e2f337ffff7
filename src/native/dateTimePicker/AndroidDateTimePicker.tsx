import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import {
  formatPickerValue,
  getDateBounds,
  parsePickerValue,
} from './pickerValue';

/** Uses the imperative API: the library's component resets the selection on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, props.value),
      ...getDateBounds(props),
      minuteInterval: props.minuteInterval,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) =>
        props.onConfirm(formatPickerValue(mode, date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
