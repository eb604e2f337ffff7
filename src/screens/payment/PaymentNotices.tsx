import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { LateConfirmationSwitch } from './LateConfirmationSwitch';
import { canConfirmBefore, isSlotReleased } from './paymentState';

interface PaymentNoticesProps {
  appointment: Schemas['Appointment'];
  instructions: Schemas['PaymentInstructions'];
  now: number;
}

/** What the patient must know before any money moves. */
export function PaymentNotices({
  appointment,
  instructions,
  now,
}: PaymentNoticesProps): ReactElement {
  const { t } = useTranslation(['payment', 'appointments']);
  const { formatDoctorName, formatInlineDateTime } = useFormatters();
  const { doctor, payment, hold_expires_at: holdExpiresAt } = appointment;

  const rejection = payment?.reject_reason ? (
    <Notice
      tone="danger"
      title={t('rejected.title')}
      message={t('rejected.message', { reason: payment.reject_reason })}
    />
  ) : null;

  if (isSlotReleased(appointment, now)) {
    return (
      <>
        {rejection}
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('expired.title')}
          message={t('expired.message')}
        />
      </>
    );
  }

  return (
    <>
      {rejection}
      {appointment.is_doctor_absent && (
        <Notice
          tone="warning"
          title={t('appointments:stages.doctorAbsent.title', {
            doctor: formatDoctorName(doctor),
            context: doctor.sex,
          })}
          message={t('doctorAbsent.message')}
        />
      )}
      {!canConfirmBefore(instructions, appointment.starts_at) && (
        <LateConfirmationSwitch
          appointment={appointment}
          instructions={instructions}
          now={now}
        />
      )}
      {holdExpiresAt ? (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={t('heldUntil', {
            deadline: formatInlineDateTime(holdExpiresAt, now),
          })}
        />
      ) : null}
    </>
  );
}
