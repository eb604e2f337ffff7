import type { Schemas } from '../../services/api/types';
import { isHoldExpired } from '../../utils/appointment';
import { toEpochMs } from '../../utils/time';

export type PaymentResult =
  'submitted' | 'confirmed' | 'refundReview' | 'refund' | 'nothingDue';

/** Returns where the appointment's payment stands, or null while it accepts a receipt. */
export function getPaymentResult({
  status,
  payment,
  cancelled_by: cancelledBy,
}: Schemas['Appointment']): PaymentResult | null {
  switch (status) {
    case 'pending_payment':
      return null;
    case 'payment_submitted':
      return 'submitted';
    case 'cancelled':
    case 'expired':
      if (payment?.status === 'submitted') {
        return 'refundReview';
      }
      if (payment?.status === 'confirmed') {
        return 'refund';
      }
      return cancelledBy === 'patient' && !payment ? 'nothingDue' : null;
    default:
      return 'confirmed';
  }
}

/** Whether the time is no longer booked, so a receipt can only lead to a refund. */
export function isSlotReleased(
  appointment: Schemas['Appointment'],
  now: number,
): boolean {
  return appointment.status === 'cancelled' || isHoldExpired(appointment, now);
}

/** Whether the team works again before a visit at `startsAt` begins. */
export function canConfirmBefore(
  instructions: Schemas['PaymentInstructions'],
  startsAt: string,
): boolean {
  return (
    instructions.is_open ||
    toEpochMs(instructions.next_confirmation_at) < toEpochMs(startsAt)
  );
}

/** Returns the first and last of `weekdays` if they are consecutive, also across the week's end. */
export function findWeekdayRange(
  weekdays: readonly number[],
): { first: number; last: number } | null {
  const firstDays = weekdays.filter(
    weekday => !weekdays.includes((weekday + 6) % 7),
  );
  const [first] = firstDays;
  if (first === undefined || firstDays.length > 1 || weekdays.length < 3) {
    return null;
  }
  return { first, last: (first + weekdays.length - 1) % 7 };
}
