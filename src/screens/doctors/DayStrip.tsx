import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n/locale';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatCairoTime, getCairoWeekday } from '../../utils/time';
import type { SlotDay } from './slotDays';

interface DayStripProps {
  days: SlotDay[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({
  days,
  today,
  selectedDate,
  onSelect,
}: DayStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['doctors', 'common']);
  const locale = useLocale();
  const { formatDetails, formatDigits, formatLongDay, formatWeekday } =
    useFormatters();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map(({ date, slots }) => {
        const isSelected = date === selectedDate;
        const isEmpty = slots.length === 0;
        const idleColor = isEmpty ? 'textMuted' : 'text';
        const color = isSelected ? 'onPrimary' : idleColor;
        const freeText = isEmpty
          ? t('slots.noneFree')
          : t('slots.freeCount', { count: slots.length });
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={formatDetails([formatLongDay(date), freeText])}
            aria-selected={isSelected}
            disabled={isEmpty}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              isEmpty && styles.emptyDay,
              isSelected && styles.selectedDay,
            ]}
          >
            <Text variant="caption" color={color}>
              {date === today
                ? t('common:time.today')
                : formatWeekday(getCairoWeekday(date), 'short')}
            </Text>
            <Text variant="heading" color={color}>
              {formatDigits(formatCairoTime(date, 'D', locale))}
            </Text>
            <Text variant="caption" color={color}>
              {freeText}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    alignItems: 'center',
    minWidth: 64,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  emptyDay: { backgroundColor: colors.background },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
