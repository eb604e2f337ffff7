import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  const uncheckedColor = fieldState.invalid ? 'danger' : 'inputBorder';
  return (
    <FieldFrame hint={hint} error={fieldState.error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : uncheckedColor}
        />
        <Text variant="bodySmall" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
