import type { Schemas } from '../../services/api/types';

/** Whether `payment` still pays for a booked visit, so that its refund cannot be sent yet. */
export function isRefundDeferred(
  payment: Schemas['Payment'],
  { status }: Schemas['StaffAppointment'],
): boolean {
  return (
    payment.status === 'confirmed' &&
    (status === 'confirmed' || status === 'in_progress')
  );
}
