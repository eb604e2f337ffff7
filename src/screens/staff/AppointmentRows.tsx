import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';

interface AppointmentRowProps {
  appointment: Schemas['StaffAppointment'];
}

export function ReferenceRow({
  appointment,
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <InfoRow
      icon="barcode-outline"
      label={t('fields.reference')}
      value={appointment.reference}
      valueDirection="ltr"
    />
  );
}

export function PatientRow({ appointment }: AppointmentRowProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  return (
    <InfoRow
      icon="person-outline"
      label={t('fields.patient')}
      value={appointment.patient_name || t('common:deletedUser')}
    />
  );
}

export function DoctorRow({
  appointment: { doctor },
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDoctorName } = useFormatters();
  return (
    <InfoRow
      icon="medkit-outline"
      label={t('fields.doctor', { context: doctor.sex })}
      value={formatDoctorName(doctor)}
    />
  );
}

export function StartTimeRow({
  appointment,
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDateTime } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  return (
    <InfoRow
      icon="calendar-outline"
      label={t('fields.visit')}
      value={formatDateTime(appointment.starts_at, now)}
    />
  );
}
