import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/tokens';
import { Switch } from '../Switch';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} error={fieldState.error}>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Switch
          label={label}
          value={Boolean(field.value)}
          onChange={field.onChange}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
