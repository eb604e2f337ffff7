import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChoiceOption } from '../ChipGroup';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly ChoiceOption<string | number>[];
  /** Makes the field's value an array of the selected options' values. */
  allowsMultiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  allowsMultiple,
  ...frameProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: (string | number)[] = allowsMultiple
    ? (field.value ?? [])
    : [field.value];

  const selectValue = (value: string | number): void => {
    if (!allowsMultiple) {
      field.onChange(value);
    } else if (selectedValues.includes(value)) {
      field.onChange(
        selectedValues.filter(selectedValue => selectedValue !== value),
      );
    } else {
      field.onChange([...selectedValues, value]);
    }
  };

  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      <ChipGroup
        label={frameProps.label}
        options={options}
        selectedValues={selectedValues}
        allowsMultiple={allowsMultiple}
        onPress={selectValue}
      />
    </FieldFrame>
  );
}
