import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useInputStyles } from '../../components/form/inputStyles';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import { useLocale } from '../../i18n/locale';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { sizes, spacing } from '../../styles/tokens';
import { endsNextDay, type AvailabilityWindow } from './weeklyWindows';

interface WindowRowProps {
  window: AvailabilityWindow;
  errorCode?: Schemas['FieldErrorCode'];
  onChange: (window: AvailabilityWindow) => void;
  onRemove: () => void;
}

export function WindowRow({
  window,
  errorCode,
  onChange,
  onRemove,
}: WindowRowProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatClockTime, formatWeekday } = useFormatters();
  const day = formatWeekday(window.weekday);
  const nextDayHint = t('availability.endsNextDay', {
    day: formatWeekday((window.weekday + 1) % 7),
  });

  return (
    <FieldFrame
      hint={endsNextDay(window) ? nextDayHint : undefined}
      error={errorCode && { message: errorCode }}
    >
      <View style={styles.row}>
        <TimeButton
          label={t('availability.start', { day })}
          time={window.start_time}
          isInvalid={errorCode !== undefined}
          onChange={time => onChange({ ...window, start_time: time })}
        />
        <Text variant="bodySmall" color="textMuted">
          {t('availability.to')}
        </Text>
        <TimeButton
          label={t('availability.end', { day })}
          // The picker has only 00:00, and the API calls the end of the same day 24:00.
          time={window.end_time.replace('24:00', '00:00')}
          isInvalid={errorCode !== undefined}
          onChange={time =>
            onChange({ ...window, end_time: time.replace('00:00', '24:00') })
          }
        />
        <IconButton
          icon="trash-outline"
          iconSize={20}
          color="textMuted"
          label={t('availability.remove', {
            day,
            time: formatClockTime(window.start_time),
          })}
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
    </FieldFrame>
  );
}

interface TimeButtonProps {
  label: string;
  time: string;
  isInvalid: boolean;
  onChange: (time: string) => void;
}

function TimeButton({
  label,
  time,
  isInvalid,
  onChange,
}: TimeButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatClockTime } = useFormatters();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${label}: ${formatClockTime(time)}`}
        onPress={() => setIsPickerOpen(true)}
        style={[inputStyles.box, styles.time, isInvalid && inputStyles.invalid]}
      >
        <Text variant="label" align="center">
          {formatClockTime(time)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={time}
          minuteInterval={5}
          locale={locale}
          title={label}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={pickedTime => {
            setIsPickerOpen(false);
            onChange(pickedTime);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
  time: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  remove: { marginStart: -spacing.xs, marginEnd: -spacing.md },
});
