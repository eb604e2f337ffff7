import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  selectedValues: readonly Value[];
  allowsMultiple?: boolean;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValues,
  allowsMultiple,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
