import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
