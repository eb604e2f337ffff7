import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressSteps } from '../../components/ProgressSteps';
import type { Schemas } from '../../services/api/types';

const STEPS = ['booked', 'transfer', 'review', 'confirmed'] as const;

const stepIndexes: Record<Schemas['AppointmentStatus'], number | null> = {
  pending_payment: 1,
  payment_submitted: 2,
  confirmed: 3,
  in_progress: 3,
  completed: null,
  cancelled: null,
  no_show: null,
  expired: null,
};

/** The steps from booking to confirmation. It renders nothing once the appointment is over. */
export function BookingProgress({
  status,
}: {
  status: Schemas['AppointmentStatus'];
}): ReactElement | null {
  const { t } = useTranslation('payment');
  const currentIndex = stepIndexes[status];
  if (currentIndex === null) {
    return null;
  }
  return (
    <ProgressSteps
      labels={STEPS.map(step => t(`progress.${step}`))}
      currentIndex={currentIndex}
    />
  );
}
