import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { opacity, radius, spacing } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TimePillProps {
  label: string;
  accessibilityLabel?: string;
  /** Set it only where pills are a selection. Without it, the pill is a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Without it, the pill only shows a time. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TimePill({
  label,
  accessibilityLabel,
  isSelected,
  isDisabled,
  onPress,
  style,
}: TimePillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled || !onPress}
      onPress={() => onPress?.()}
      style={[
        styles.pill,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Text
        variant="labelBold"
        color={isSelected ? 'onPrimary' : 'primary'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
