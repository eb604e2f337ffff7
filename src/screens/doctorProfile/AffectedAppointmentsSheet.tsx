import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusBadge } from '../../components/AppointmentStatusBadge';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuRow } from '../../components/MenuRow';
import { useFormatters } from '../../i18n/useFormatters';
import type { AvailabilityChange } from './useAvailabilityChange';

export function AffectedAppointmentsSheet({
  change,
}: {
  change: AvailabilityChange;
}): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const { formatDateTime } = useFormatters();
  return (
    <ConfirmSheet
      isVisible={change.affectedAppointments.length > 0}
      title={t('affected.title')}
      message={t('affected.message')}
      confirmLabel={t('affected.confirm')}
      cancelLabel={t('affected.cancel')}
      isLoading={change.isPending}
      error={change.error}
      onConfirm={change.confirmSave}
      onClose={change.reset}
    >
      {change.affectedAppointments.map(appointment => (
        <MenuRow
          key={appointment.id}
          icon="calendar-outline"
          tone="warning"
          label={appointment.patient.full_name}
          description={formatDateTime(appointment.starts_at)}
          trailing={<AppointmentStatusBadge status={appointment.status} />}
        />
      ))}
    </ConfirmSheet>
  );
}
