import type { FieldErrors } from '../../services/api/apiError';
import type { Schemas } from '../../services/api/types';

export type AvailabilityWindow = Schemas['AvailabilityWindow'];

/** Egypt's week starts on Saturday. Weekday 0 is Sunday. */
export const WEEKDAYS = [6, 0, 1, 2, 3, 4, 5] as const;

export const MAX_WINDOWS_PER_DAY = 8;

const FIRST_WINDOW = { start_time: '17:00', end_time: '21:00' };
const MORNING_WINDOW = { start_time: '09:00', end_time: '12:00' };
const BREAK_HOURS = 1;
const ADDED_WINDOW_HOURS = 2;

export function endsNextDay(window: AvailabilityWindow): boolean {
  return window.end_time < window.start_time;
}

/** Returns the server's error for the window at `index` of the request. */
export function getWindowError(
  fieldErrors: FieldErrors,
  index: number,
): Schemas['FieldErrorCode'] | undefined {
  return (
    fieldErrors[`windows.${index}.start_time`] ??
    fieldErrors[`windows.${index}.end_time`]
  );
}

/** Returns the window to add to `weekday`: after its last one, or in the morning if none fits. */
export function suggestWindow(
  windows: readonly AvailabilityWindow[],
  weekday: number,
): AvailabilityWindow {
  const dayWindows = windows.filter(window => window.weekday === weekday);
  if (dayWindows.length === 0) {
    return { weekday, ...FIRST_WINDOW };
  }
  const startHour = Math.max(...dayWindows.map(getEndHour)) + BREAK_HOURS;
  const endHour = startHour + ADDED_WINDOW_HOURS;
  return endHour > 24
    ? { weekday, ...MORNING_WINDOW }
    : {
        weekday,
        start_time: formatHour(startHour),
        end_time: formatHour(endHour),
      };
}

/** Replaces the windows of each of `targetWeekdays` with those of `sourceWeekday`. */
export function copyDay(
  windows: readonly AvailabilityWindow[],
  sourceWeekday: number,
  targetWeekdays: readonly number[],
): AvailabilityWindow[] {
  const sourceWindows = windows.filter(
    window => window.weekday === sourceWeekday,
  );
  return [
    ...windows.filter(window => !targetWeekdays.includes(window.weekday)),
    ...targetWeekdays.flatMap(weekday =>
      sourceWindows.map(window => ({ ...window, weekday })),
    ),
  ];
}

/** Returns the end rounded up to an hour, counted from the midnight before the start. */
function getEndHour(window: AvailabilityWindow): number {
  const [hour = 0, minute = 0] = window.end_time.split(':').map(Number);
  return Math.ceil(hour + minute / 60) + (endsNextDay(window) ? 24 : 0);
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
