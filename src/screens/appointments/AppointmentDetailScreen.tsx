import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useServerNow } from '../../contexts/ApiContext';
import type { ScreenProps } from '../../routes/types';
import { useAppointment } from '../../services/api/appointments';
import { usePaymentInstructions } from '../../services/api/payments';
import type { Schemas } from '../../services/api/types';
import { SECOND_MS } from '../../utils/time';
import { getPaymentResult, isSlotReleased } from '../payment/paymentState';
import { AppointmentMenu } from './AppointmentMenu';
import { isAwaitingVisit } from './appointmentStage';
import { BookingDetailsCard } from './BookingDetailsCard';
import { ProposalCard } from './ProposalCard';
import { RefundCard } from './RefundCard';
import { StageCard } from './StageCard';
import { useNextAction } from './useNextAction';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function AppointmentDetailScreen({
  route,
}: ScreenProps<'AppointmentDetail'>): ReactElement {
  const { t } = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  const { data: instructions } = usePaymentInstructions();
  return (
    <QueryScreen title={t('detail.title')} query={query}>
      {appointment => (
        <AppointmentDetail
          appointment={appointment}
          instructions={instructions}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface AppointmentDetailProps {
  appointment: Schemas['Appointment'];
  instructions: Schemas['PaymentInstructions'] | undefined;
  onRefresh: () => Promise<unknown>;
}

function AppointmentDetail({
  appointment,
  instructions,
  onRefresh,
}: AppointmentDetailProps): ReactElement {
  const { t } = useTranslation('appointments');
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
      <StageCard
        appointment={appointment}
        instructions={instructions}
        now={now}
      />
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
        <RefundCard
          refund={appointment.refund}
          status={appointment.status}
          now={now}
        />
      )}
      <BookingDetailsCard appointment={appointment} now={now} />
      <AppointmentMenu appointment={appointment} now={now} />
      {isAwaitingVisit(appointment, now) && <NotificationInvitation />}
    </Screen>
  );
}
