import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerNow } from '../../contexts/ApiContext';
import { radius, sizes, spacing } from '../../styles/tokens';
import { getCairoDate, MINUTE_MS } from '../../utils/time';
import { DayStrip } from './DayStrip';
import {
  DAY_PERIODS,
  getDayPeriod,
  groupSlotsByDay,
  type DayPeriod,
} from './slotDays';
import { SlotGrid, type SlotGridProps } from './SlotGrid';
import { useOpenDoctors } from './useOpenDoctors';

interface SlotPickerProps extends SlotGridProps {
  title?: string;
  /** Replaces the patient's message for a doctor without free slots. */
  empty?: ReactElement;
}

const periodIcons: Record<DayPeriod, IconName> = {
  night: 'cloudy-night-outline',
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
};

/** Two weeks of free slots: a strip of days, then the selected day's times by period. */
export function SlotPicker({
  slots,
  title,
  empty,
  ...gridProps
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['doctors', 'common']);
  const openDoctors = useOpenDoctors();
  const today = getCairoDate(useServerNow(MINUTE_MS));
  const days = useMemo(() => groupSlotsByDay(slots, today), [slots, today]);
  const [selectedDate, setSelectedDate] = useState<string>();

  const freeDays = days.filter(day => day.slots.length > 0);
  const selectedDay =
    freeDays.find(day => day.date === selectedDate) ?? freeDays[0];
  if (!selectedDay) {
    return (
      empty ?? (
        <EmptyState
          illustration="calendar"
          title={t('slots.emptyTitle')}
          message={t('slots.emptyMessage')}
          action={{ label: t('detail.findAnother'), onPress: openDoctors }}
        />
      )
    );
  }

  const periods = DAY_PERIODS.map(period => ({
    period,
    periodSlots: selectedDay.slots.filter(
      slot => getDayPeriod(slot) === period,
    ),
  })).filter(({ periodSlots }) => periodSlots.length > 0);

  return (
    <View style={styles.picker}>
      <SectionHeader
        title={title ?? t('slots.title')}
        detail={t('common:time.cairoTime')}
      />
      <DayStrip
        days={days}
        today={today}
        selectedDate={selectedDay.date}
        onSelect={setSelectedDate}
      />
      {periods.map(({ period, periodSlots }) => (
        <View key={period} style={styles.picker}>
          <View style={styles.periodTitle}>
            <Icon name={periodIcons[period]} size={18} color="textMuted" />
            <Text variant="bodySmall" color="textMuted">
              {t(`slots.periods.${period}`)}
            </Text>
          </View>
          <SlotGrid slots={periodSlots} {...gridProps} />
        </View>
      ))}
    </View>
  );
}

export function SlotPickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="40%" height={18} />
      <Skeleton height={80} borderRadius={radius.card} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  periodTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
