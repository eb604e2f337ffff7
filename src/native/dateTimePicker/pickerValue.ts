import dayjs from 'dayjs';

import type { DateTimePickerProps } from '../../services/device/dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** A date without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2001-01-15';

/** Converts a wall-clock string to a `Date` in the device's time zone, which the pickers use. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  // A date takes noon, because a transition can skip midnight.
  return dayjs(
    mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
  ).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function getDateBounds({
  minimumDate,
  maximumDate,
}: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minimumDate
      ? dayjs(minimumDate).startOf('day').toDate()
      : undefined,
    maximumDate: maximumDate
      ? dayjs(maximumDate).endOf('day').toDate()
      : undefined,
  };
}
