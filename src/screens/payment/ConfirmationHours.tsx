import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { findWeekdayRange } from './paymentState';

interface ConfirmationHoursProps {
  instructions: Schemas['PaymentInstructions'];
  now: number;
}

export function ConfirmationHours({
  instructions,
  now,
}: ConfirmationHoursProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatClockTime, formatInlineDateTime, formatList, formatWeekday } =
    useFormatters();
  const range = findWeekdayRange(instructions.weekdays);
  const days = range
    ? t('hours.dayRange', {
        first: formatWeekday(range.first, 'short'),
        last: formatWeekday(range.last, 'short'),
      })
    : formatList(
        instructions.weekdays.map(weekday => formatWeekday(weekday, 'short')),
      );

  return (
    <View>
      <Text variant="bodySmall" color="textMuted">
        {t('hours.schedule', {
          days,
          opening: formatClockTime(instructions.opening_time),
          closing: formatClockTime(instructions.closing_time),
        })}
      </Text>
      <Text
        variant="labelBold"
        color={instructions.is_open ? 'success' : 'warning'}
      >
        {instructions.is_open
          ? t('hours.open')
          : t('hours.closed', {
              time: formatInlineDateTime(
                instructions.next_confirmation_at,
                now,
              ),
            })}
      </Text>
    </View>
  );
}
