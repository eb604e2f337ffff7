import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/types';
import { useStaffSummary } from '../../services/api/staff';
import {
  useConfirmPayment,
  useRejectPayment,
  useStaffPayment,
  useStaffPayments,
} from '../../services/api/staffPayments';
import type { Schemas } from '../../services/api/types';
import { DecisionButtons } from './DecisionButtons';
import { LeaveItemButton } from './LeaveItemButton';
import { PaymentEvidence } from './PaymentEvidence';
import { isRefundedOnConfirmation } from './paymentUrgency';
import { ReasonSheet, type ReasonPreset } from './ReasonSheet';
import { ReviewSkeleton } from './ReviewSkeleton';
import { useQueueNavigation } from './useQueueNavigation';

const REJECTION_PRESETS: ReasonPreset[] = [
  'unreadableReceipt',
  'transferNotFound',
  'wrongAmount',
  'reusedReceipt',
];

function getTextVariant({
  appointment,
}: Schemas['StaffPayment']): 'refund' | 'visit' {
  return isRefundedOnConfirmation(appointment) ? 'refund' : 'visit';
}

export function PaymentReviewScreen({
  navigation,
  route,
}: ScreenProps<'PaymentReview'>): ReactElement {
  const { paymentId } = route.params;
  const { t } = useTranslation('staff');
  const query = useStaffPayment(paymentId);
  const { data: summary } = useStaffSummary();
  const { data: queue = [] } = useStaffPayments();
  const confirmPayment = useConfirmPayment(paymentId);
  const rejectPayment = useRejectPayment(paymentId);
  const [isRejecting, setIsRejecting] = useState(false);

  const queuedIds = queue.map(item => item.payment.id);
  const { hasNextItem, leaveItem, finishReview } = useQueueNavigation({
    queueRoute: 'PaymentQueue',
    queuedIds,
    currentId: paymentId,
    currentLabel: query.data?.appointment.reference ?? '',
    openItem: id => navigation.replace('PaymentReview', { paymentId: id }),
  });
  const position = queuedIds.indexOf(paymentId) + 1;
  const total = Math.max(summary?.payment_count ?? 0, queue.length);
  const title =
    position > 0
      ? t('payment.position', { position, total })
      : t('payment.title');

  return (
    <QueryScreen title={title} query={query} skeleton={<ReviewSkeleton />}>
      {item => {
        const variant = getTextVariant(item);
        const submitConfirmation = (): void =>
          confirmPayment.mutate(undefined, {
            onSuccess: () => finishReview(t(`payment.${variant}.confirmed`)),
          });
        const actions =
          item.payment.status === 'submitted' ? (
            <DecisionButtons
              acceptLabel={t(`payment.${variant}.confirm`)}
              isAccepting={confirmPayment.isPending || confirmPayment.isSuccess}
              onAccept={submitConfirmation}
              onReject={() => setIsRejecting(true)}
            />
          ) : (
            <LeaveItemButton hasNextItem={hasNextItem} onPress={leaveItem} />
          );

        return (
          <Screen
            title={title}
            offlineMessage={t('offline')}
            onRefresh={query.refetch}
            footer={
              <>
                <ErrorNotice error={confirmPayment.error} />
                {actions}
              </>
            }
          >
            <PaymentEvidence item={item} />
            <ReasonSheet
              isVisible={isRejecting}
              title={t('payment.rejectTitle')}
              message={t(`payment.${variant}.rejectMessage`)}
              confirmLabel={t('payment.rejectConfirm')}
              presets={REJECTION_PRESETS}
              mutation={rejectPayment}
              onSaved={() => finishReview(t('payment.rejected'))}
              onClose={() => setIsRejecting(false)}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
