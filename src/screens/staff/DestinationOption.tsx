import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface DestinationOptionProps {
  label: string;
  labelDirection?: 'ltr';
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A full-width radio button, in which an address of any length wraps. */
export function DestinationOption({
  label,
  labelDirection,
  caption,
  isSelected,
  onPress,
}: DestinationOptionProps): ReactElement {
  const styles = useStyles();
  const { formatList } = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-label={formatList(caption ? [label, caption] : [label])}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.lines}>
        <Text variant="label" direction={labelDirection}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  lines: { flex: 1 },
}));
