import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthenticatedImage } from '../../components/AuthenticatedImage';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/time';
import { AppointmentLink } from './AppointmentLink';
import { DoctorRow, PatientRow, ReferenceRow } from './AppointmentRows';
import { describeUrgency, isRefundedOnConfirmation } from './paymentUrgency';
import { ReasonCard } from './ReasonCard';
import { TransferRows } from './TransferRows';

interface PaymentEvidenceProps {
  item: Schemas['StaffPayment'];
}

/** The receipt, and the values that staff compare it with. */
export function PaymentEvidence({ item }: PaymentEvidenceProps): ReactElement {
  const { payment, appointment, attempt_number: attemptNumber } = item;
  const { t } = useTranslation('staff');
  const { formatDetails, formatMoney, formatTimeAgo } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  return (
    <>
      <PaymentNotice item={item} />
      <ReasonCard reason={payment.reject_reason} />
      <Card style={styles.imageCard}>
        <AuthenticatedImage
          path={`/payments/${payment.id}/proof`}
          label={t('payment.receipt')}
          resizeMode="contain"
          style={styles.image}
        />
      </Card>
      <Card>
        <InfoRow
          isEmphasized
          icon="cash-outline"
          label={t('fields.amountDue')}
          value={formatMoney(payment.amount_egp)}
        />
        <ReferenceRow appointment={appointment} />
        <TransferRows payment={payment} />
        <Divider />
        <PatientRow appointment={appointment} />
        <DoctorRow appointment={appointment} />
        <InfoRow
          icon="time-outline"
          label={t('fields.sent')}
          value={formatDetails([
            formatTimeAgo(payment.created_at, now),
            attemptNumber > 1 ? t('payment.attempt', { attemptNumber }) : '',
          ])}
        />
      </Card>
      <AppointmentLink appointmentId={appointment.id} />
    </>
  );
}

function PaymentNotice({
  item: { payment, appointment },
}: PaymentEvidenceProps): ReactElement {
  const { t } = useTranslation('staff');
  const formatters = useFormatters();
  const now = useServerNow(MINUTE_MS);

  if (payment.status !== 'submitted') {
    return (
      <Notice
        tone={payment.status === 'confirmed' ? 'success' : 'neutral'}
        message={t(`payment.reviewed.${payment.status}`)}
      />
    );
  }
  const { label, tone } = describeUrgency(appointment, now, t, formatters);
  return isRefundedOnConfirmation(appointment) ? (
    <Notice tone="warning" title={label} message={t('payment.refundNotice')} />
  ) : (
    <Notice tone={tone} icon="alarm-outline" message={label} />
  );
}

const styles = StyleSheet.create({
  imageCard: { padding: spacing.sm },
  image: { height: 256 },
});
