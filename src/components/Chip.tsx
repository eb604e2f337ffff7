import type { ReactElement } from 'react';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** `radio` for one choice among several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected,
  role = 'radio',
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isSelected ? 'onPrimary' : 'primary'}
        />
      )}
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
