import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../styles/colors';
import { spacing } from '../styles/tokens';
import { useIsLargeText } from '../styles/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface InfoRowProps {
  icon?: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
  valueDirection?: TextProps['direction'];
  isEmphasized?: boolean;
  trailing?: ReactNode;
}

export function InfoRow({
  icon,
  label,
  value,
  valueColor,
  valueDirection,
  isEmphasized,
  trailing,
}: InfoRowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} />}
      <View style={[styles.texts, !isStacked && styles.row]}>
        <Text
          variant="bodySmall"
          color="textMuted"
          style={!isStacked && styles.label}
        >
          {label}
        </Text>
        <Text
          variant={isEmphasized ? 'heading' : 'label'}
          color={valueColor}
          direction={valueDirection}
          align={isStacked ? undefined : 'end'}
          style={!isStacked && styles.value}
        >
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
