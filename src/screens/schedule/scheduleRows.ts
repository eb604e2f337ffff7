import type { Schemas } from '../../services/api/types';
import { getJoinState } from '../../utils/appointment';
import { getCairoDate } from '../../utils/time';

type Appointment = Schemas['Appointment'];

export interface ScheduleRow {
  appointment: Appointment;
  /** A featured visit is a large card with its actions. */
  isFeatured: boolean;
  /** Which heading goes above the row: the first unfeatured row of each day has one. */
  heading: 'later_today' | 'day' | null;
}

/** Features each visit that can be joined now, or else today's next confirmed one if it is first. */
export function buildScheduleRows(
  appointments: readonly Appointment[],
  now: number,
): ScheduleRow[] {
  const today = getCairoDate(now);
  let previousDate: string | null = null;
  let hasFeaturedRow = false;

  return appointments.map((appointment, index) => {
    const date = getCairoDate(appointment.starts_at);
    const joinState = getJoinState(appointment, now);
    const isNextToday =
      index === 0 && date === today && joinState === 'not_open';
    if (
      (joinState === 'open' || isNextToday) &&
      !appointment.is_doctor_absent
    ) {
      hasFeaturedRow = true;
      return { appointment, isFeatured: true, heading: null };
    }

    const isFirstOfDay = date !== previousDate;
    previousDate = date;
    const heading = date === today && hasFeaturedRow ? 'later_today' : 'day';
    return {
      appointment,
      isFeatured: false,
      heading: isFirstOfDay ? heading : null,
    };
  });
}
