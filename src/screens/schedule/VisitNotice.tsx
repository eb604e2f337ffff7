import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import {
  hasReportedAbsence,
  isPatientWaiting,
  isVisitHeld,
  needsOutcome,
} from './visitRules';

type Appointment = Schemas['Appointment'];

/** Says where the visit stands and what the doctor does next. */
export function VisitNotice({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatTime } = useFormatters();
  const context = appointment.patient.sex;

  if (hasReportedAbsence(appointment)) {
    return <Notice tone="warning" message={t('visit.notices.absent')} />;
  }
  if (isPatientWaiting(appointment)) {
    return (
      <Notice
        tone="success"
        icon="videocam"
        message={t('visit.notices.waiting', { context })}
      />
    );
  }
  if (needsOutcome(appointment)) {
    return (
      <Notice
        tone="warning"
        icon="create-outline"
        message={t('visit.notices.toSign', { context })}
      />
    );
  }

  switch (appointment.status) {
    case 'pending_payment':
    case 'payment_submitted':
      return <Notice message={t('visit.notices.unpaid')} />;
    case 'in_progress':
      if (appointment.patient_joined_at === undefined) {
        const time = formatTime(appointment.no_show_opens_at);
        return (
          <Notice
            message={t('visit.notices.patientNotJoined', { context, time })}
          />
        );
      }
      return isVisitHeld(appointment) ? (
        <Notice message={t('visit.notices.held')} />
      ) : null;
    case 'no_show':
      return (
        <Notice
          tone="neutral"
          message={t('visit.notices.noShow', { context })}
        />
      );
    case 'cancelled':
      return <Notice tone="neutral" message={t('visit.notices.cancelled')} />;
    case 'expired':
      return <Notice tone="neutral" message={t('visit.notices.expired')} />;
    case 'confirmed':
    case 'completed':
      return null;
  }
}
