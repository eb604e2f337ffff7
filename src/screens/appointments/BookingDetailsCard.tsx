import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { findHoldDeadline } from './appointmentStage';
import { StageBadge } from './StageBadge';

/** Who, when, how much, and where the payment stands. */
export function BookingDetailsCard({
  appointment,
  now,
}: {
  appointment: Schemas['Appointment'];
  now: number;
}): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime, formatMoney } = useFormatters();
  const holdDeadline = findHoldDeadline(appointment, now);
  return (
    <Card>
      <DoctorSummary
        doctor={appointment.doctor}
        trailing={<StageBadge appointment={appointment} now={now} />}
      />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t('labels.when')}
        value={formatDateTime(appointment.starts_at, now)}
      />
      {holdDeadline ? (
        <InfoRow
          icon="hourglass-outline"
          label={t('labels.heldUntil')}
          value={formatDateTime(holdDeadline, now)}
        />
      ) : null}
      <InfoRow
        icon="cash-outline"
        label={t('labels.fee')}
        value={formatMoney(appointment.fee_egp)}
      />
      <InfoRow
        icon="receipt-outline"
        label={t('labels.payment')}
        value={t(`paymentStatus.${appointment.payment?.status ?? 'none'}`)}
      />
      <InfoRow
        icon="barcode-outline"
        label={t('labels.reference')}
        value={appointment.reference}
        valueDirection="ltr"
      />
      {appointment.reason ? (
        <>
          <Divider />
          <Text variant="label" color="primary">
            {t('labels.reason')}
          </Text>
          <Text variant="bodySmall" direction="content">
            {appointment.reason}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
