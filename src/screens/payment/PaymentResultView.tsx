import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../components/illustrations/Illustration';
import { InfoRow } from '../../components/InfoRow';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { Screen } from '../../components/Screen';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';
import { useOpenAppointment } from '../appointments/useOpenAppointment';
import { BookingProgress } from './BookingProgress';
import { ConfirmationHours } from './ConfirmationHours';
import type { PaymentResult } from './paymentState';
import { formatTransferAddress } from './transferAccount';

interface PaymentResultViewProps {
  result: PaymentResult;
  appointment: Schemas['Appointment'];
  instructions: Schemas['PaymentInstructions'] | undefined;
  onRefresh: () => Promise<unknown>;
}

const resultIllustrations: Record<PaymentResult, IllustrationName> = {
  submitted: 'review',
  confirmed: 'success',
  refundReview: 'review',
  refund: 'payment',
  nothingDue: 'calendar',
};

export function PaymentResultView({
  result,
  appointment,
  instructions,
  onRefresh,
}: PaymentResultViewProps): ReactElement {
  const { t } = useTranslation('payment');
  const {
    formatDateTime,
    formatDoctorName,
    formatInlineDateTime,
    formatMoney,
  } = useFormatters();
  const openAppointment = useOpenAppointment(appointment.id);
  const now = useServerNow(MINUTE_MS);
  const { payment } = appointment;

  return (
    <Screen
      title={t('title')}
      onRefresh={onRefresh}
      footer={
        <Button label={t('result.viewAppointment')} onPress={openAppointment} />
      }
    >
      <BookingProgress status={appointment.status} />
      <EmptyState
        illustration={resultIllustrations[result]}
        title={t(`result.${result}.title`)}
        message={t(`result.${result}.message`, {
          doctor: formatDoctorName(appointment.doctor),
          time: formatInlineDateTime(appointment.starts_at, now),
        })}
      />
      {payment && result !== 'nothingDue' && (
        <Card>
          <InfoRow
            icon="cash-outline"
            label={t('transfer.amount')}
            value={formatMoney(payment.amount_egp)}
            isEmphasized
          />
          <InfoRow
            icon="barcode-outline"
            label={t('transfer.reference')}
            value={payment.reference}
            valueDirection="ltr"
          />
          <InfoRow
            icon="wallet-outline"
            label={t('receipt.sender')}
            value={formatTransferAddress(payment.method, payment.sender)}
            valueDirection="ltr"
          />
          <InfoRow
            icon="time-outline"
            label={t('receipt.sentAt')}
            value={formatDateTime(payment.created_at, now)}
          />
          {payment.status === 'submitted' && instructions && (
            <>
              <Divider />
              <ConfirmationHours instructions={instructions} now={now} />
            </>
          )}
        </Card>
      )}
      {result === 'submitted' && <NotificationInvitation />}
    </Screen>
  );
}
