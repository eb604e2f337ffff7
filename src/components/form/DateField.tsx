import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useLocale } from '../../i18n/locale';
import { useFormatters } from '../../i18n/useFormatters';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The date that the picker opens on while the field is empty. */
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** A date from the system's picker. The value and the date props are YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  initialDate,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: string | undefined = field.value || undefined;

  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      <PickerButton
        icon="calendar-outline"
        label={frameProps.label}
        value={date && formatDate(date)}
        placeholder={t('date.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={locale}
          title={frameProps.label}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={pickedDate => {
            setIsPickerOpen(false);
            field.onChange(pickedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
