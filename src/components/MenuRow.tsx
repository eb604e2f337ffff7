import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/colors';
import { opacity, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function MenuRow({
  icon,
  label,
  description,
  value,
  tone,
  trailing,
  onPress,
  isDisabled,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.lines}>
        <Text variant="heading" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="bodySmall" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="bodySmall"
          color="textMuted"
          align="end"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={
        trailing
          ? undefined
          : [label, description, value].filter(Boolean).join(', ')
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  value: { maxWidth: '40%' },
  disabled: { opacity: opacity.disabled },
});
