import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'primary',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: colors[background],
          borderStartColor: colors[foreground],
        },
      ]}
    >
      <Text variant="captionBold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderStartWidth: 3,
    borderRadius: radius.sm,
  },
});
