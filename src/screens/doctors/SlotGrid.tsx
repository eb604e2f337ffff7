import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePill } from '../../components/TimePill';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';

export interface SlotGridProps {
  slots: readonly Schemas['Slot'][];
  /** Makes the pills a selection, with null for none. Without it, each pill is a button. */
  selectedStartsAt?: string | null;
  isDisabled?: boolean;
  /** Without it, the pills are read-only. */
  onSelect?: (startsAt: string) => void;
}

export function SlotGrid({
  slots,
  selectedStartsAt,
  isDisabled,
  onSelect,
}: SlotGridProps): ReactElement {
  const { formatDateTime, formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {slots.map(({ starts_at: startsAt }) => (
        <View
          key={startsAt}
          style={[styles.cell, isLargeText && styles.wideCell]}
        >
          <TimePill
            label={formatTime(startsAt)}
            accessibilityLabel={formatDateTime(startsAt)}
            isSelected={
              selectedStartsAt === undefined
                ? undefined
                : selectedStartsAt === startsAt
            }
            isDisabled={isDisabled}
            onPress={onSelect && (() => onSelect(startsAt))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  wideCell: { width: '50%' },
});
