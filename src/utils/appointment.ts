import type { Schemas } from '../services/api/types';
import { HOUR_MS, toEpochMs } from './time';

type Appointment = Schemas['Appointment'];

const CHANGE_NOTICE_MS = 12 * HOUR_MS;
const HOLD_DURATION_MS = 24 * HOUR_MS;
const HOLD_CUTOFF_MS = HOUR_MS;

/** `unavailable`: the status or the doctor's absence allows no call at any time. */
type JoinState = 'unavailable' | 'not_open' | 'open' | 'closed';

/** Compares the server's join window with `now`, which is server time in epoch milliseconds. */
export function getJoinState(appointment: Appointment, now: number): JoinState {
  if (
    appointment.status !== 'confirmed' &&
    appointment.status !== 'in_progress'
  ) {
    return 'unavailable';
  }
  if (appointment.is_doctor_absent) {
    return 'unavailable';
  }
  if (now < toEpochMs(appointment.join_opens_at)) {
    return 'not_open';
  }
  return now <= toEpochMs(appointment.join_closes_at) ? 'open' : 'closed';
}

export function hasChangeDeadlinePassed(
  appointment: Appointment,
  now: number,
): boolean {
  return now > toEpochMs(appointment.change_deadline_at);
}

/** True from the hold's deadline on, which is before the server's expiry job changes the status. */
export function isHoldExpired(
  { status, hold_expires_at }: Appointment,
  now: number,
): boolean {
  const isOverdue =
    hold_expires_at !== undefined && now >= toEpochMs(hold_expires_at);
  return status === 'expired' || (status === 'pending_payment' && isOverdue);
}

/** For a slot that is not booked yet, and so has no `change_deadline_at` from the server. */
export function isTooCloseToChange(startsAt: string, now: number): boolean {
  return toEpochMs(startsAt) - now < CHANGE_NOTICE_MS;
}

/** For a slot that is not booked yet: the `hold_expires_at` of a booking made at `now`. */
export function predictHoldDeadline(startsAt: string, now: number): number {
  return Math.min(now + HOLD_DURATION_MS, toEpochMs(startsAt) - HOLD_CUTOFF_MS);
}
