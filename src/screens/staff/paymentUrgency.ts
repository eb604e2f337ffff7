import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { DAY_MS, toEpochMs } from '../../utils/time';

type Appointment = Schemas['StaffAppointment'];

/** Whether confirming the appointment's payment opens a refund instead of a visit. */
export function isRefundedOnConfirmation({ status }: Appointment): boolean {
  return status === 'cancelled' || status === 'expired';
}

/** Says how soon the payment of `appointment` needs a decision. */
export function describeUrgency(
  appointment: Appointment,
  now: number,
  t: TFunction<'staff'>,
  { formatDuration }: Formatters,
): { label: string; tone: Tone } {
  if (isRefundedOnConfirmation(appointment)) {
    return { label: t('payment.visitEnded'), tone: 'neutral' };
  }
  const remainingMs = toEpochMs(appointment.starts_at) - now;
  if (remainingMs <= 0) {
    return { label: t('payment.visitStarted'), tone: 'danger' };
  }
  return {
    label: t('payment.visitStartsIn', {
      duration: formatDuration(remainingMs),
    }),
    tone: remainingMs < DAY_MS ? 'warning' : 'info',
  };
}
