import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusBadge } from '../../components/AppointmentStatusBadge';
import { Badge } from '../../components/Badge';
import type { Schemas } from '../../services/api/types';
import { getAppointmentStage } from './appointmentStage';

/** The status badge, except where the status alone would mislead the patient. */
export function StageBadge({
  appointment,
  now,
}: {
  appointment: Schemas['Appointment'];
  now: number;
}): ReactElement {
  const { t } = useTranslation('appointments');
  const stage = getAppointmentStage(appointment, now);
  if (stage === 'doctorAbsent') {
    return <Badge tone="warning" label={t('labels.needsChange')} />;
  }
  return (
    <AppointmentStatusBadge
      status={stage === 'expired' ? stage : appointment.status}
    />
  );
}
