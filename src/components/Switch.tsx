import type { ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';
import { useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.inputBorder, true: colors.accent }}
      thumbColor={colors.onHeader}
      ios_backgroundColor={colors.inputBorder}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // iOS defaults to `flex-start`, which overrides the row's alignment.
  switch: { alignSelf: 'center' },
});
