import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputStyles } from './inputStyles';

interface PickerButtonProps {
  /** The accessibility label. */
  label: string;
  value?: string;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: PickerButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={() => onPress()}
      style={[inputStyles.box, styles.button, isInvalid && inputStyles.invalid]}
    >
      <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
