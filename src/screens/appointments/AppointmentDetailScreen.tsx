import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useAppointment } from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';
import { SECOND_MS } from '../../utils/time';
import { getPaymentResult, isSlotReleased } from '../payment/paymentState';
import { AppointmentMenu } from './AppointmentMenu';
import { isAwaitingVisit } from './appointmentStage';
import { ProposalCard } from './ProposalCard';
import { RefundCard } from './RefundCard';
import { StageBadge } from './StageBadge';
import { StageCard } from './StageCard';
import { useNextAction } from './useNextAction';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function AppointmentDetailScreen({
  route,
}: ScreenProps<'AppointmentDetail'>): ReactElement {
  const { t } = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  return (
    <QueryScreen title={t('detail.title')} query={query}>
      {appointment => (
        <AppointmentDetail
          appointment={appointment}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface AppointmentDetailProps {
  appointment: Schemas['Appointment'];
  onRefresh: () => Promise<unknown>;
}

function AppointmentDetail({
  appointment,
  onRefresh,
}: AppointmentDetailProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime, formatMoney } = useFormatters();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const nextAction = useNextAction(appointment, now);
  const rejectReason = isSlotReleased(appointment, now)
    ? appointment.payment?.reject_reason
    : undefined;

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={onRefresh}
      footer={nextAction && <Button {...nextAction} />}
    >
      <StageCard appointment={appointment} now={now} />
      <ProposalCard appointment={appointment} />
      {getPaymentResult(appointment) === 'refundReview' && (
        <Notice icon="receipt-outline" message={t('detail.receiptInReview')} />
      )}
      {rejectReason ? (
        <Notice
          tone="danger"
          message={t('detail.receiptRejected', { reason: rejectReason })}
        />
      ) : null}
      {appointment.refund && (
        <RefundCard refund={appointment.refund} now={now} />
      )}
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
        <InfoRow
          icon="cash-outline"
          label={t('labels.fee')}
          value={formatMoney(appointment.fee_egp)}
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
      <AppointmentMenu appointment={appointment} now={now} />
      {isAwaitingVisit(appointment, now) && <NotificationInvitation />}
    </Screen>
  );
}
