import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../services/api/types';
import type { Tone } from '../styles/colors';
import { Badge } from './Badge';

const statusTones: Record<Schemas['AppointmentStatus'], Tone> = {
  pending_payment: 'warning',
  payment_submitted: 'info',
  confirmed: 'success',
  in_progress: 'success',
  completed: 'primary',
  cancelled: 'danger',
  no_show: 'danger',
  expired: 'neutral',
};

export function AppointmentStatusBadge({
  status,
}: {
  status: Schemas['AppointmentStatus'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`appointmentStatus.${status}`)}
      tone={statusTones[status]}
    />
  );
}
