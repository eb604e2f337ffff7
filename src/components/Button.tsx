import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { radius, sizes, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'outline' | 'text' | 'danger' | 'dangerOutline' | 'dangerText';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  outline: { label: 'primary', border: 'primary' },
  text: { label: 'primary' },
  danger: { label: 'surface', fill: 'danger' },
  dangerOutline: { label: 'danger', border: 'danger' },
  dangerText: { label: 'danger' },
};

/** A disabled label stays readable, because it often says why the action is unavailable. */
function getDisabledColors({ fill, border }: ButtonColors): ButtonColors {
  return {
    label: 'textMuted',
    fill: fill && 'divider',
    border: border && 'divider',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const buttonColors =
    isDisabled && !isLoading
      ? getDisabledColors(variantColors[variant])
      : variantColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'regular' && styles.regular,
        buttonColors.fill && { backgroundColor: colors[buttonColors.fill] },
        buttonColors.border && {
          borderWidth: 1,
          borderColor: colors[buttonColors.border],
        },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[buttonColors.label]} />
      )}
      {!isLoading && icon && <Icon name={icon} color={buttonColors.label} />}
      <Text
        variant={size === 'regular' ? 'heading' : 'labelBold'}
        color={buttonColors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
