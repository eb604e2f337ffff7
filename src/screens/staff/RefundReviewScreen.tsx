import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import {
  useMarkRefundSent,
  useStaffRefund,
  useStaffRefunds,
} from '../../services/api/staffRefunds';
import { LeaveItemButton } from './LeaveItemButton';
import { isRefundDeferred } from './refundDeferral';
import { RefundDetails } from './RefundDetails';
import { useQueueNavigation } from './useQueueNavigation';

export function RefundReviewScreen({
  navigation,
  route,
}: ScreenProps<'RefundReview'>): ReactElement {
  const { refundId } = route.params;
  const { t } = useTranslation('staff');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const query = useStaffRefund(refundId);
  const { data: queue = [] } = useStaffRefunds();
  const markRefundSent = useMarkRefundSent(refundId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { hasNextItem, leaveItem, finishReview } = useQueueNavigation({
    queueRoute: 'RefundQueue',
    // A refund without a destination cannot be sent, so it is never the next item.
    queuedIds: queue
      .filter(({ refund }) => refund.destination)
      .map(({ refund }) => refund.id),
    currentId: refundId,
    currentLabel: query.data?.appointment.reference ?? '',
    openItem: id => navigation.replace('RefundReview', { refundId: id }),
  });

  const submitConfirmation = (): void =>
    markRefundSent.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        finishReview(t('refund.marked'));
      },
    });

  return (
    <QueryScreen
      title={t('refund.title')}
      query={query}
      skeleton={<SkeletonCards cardCount={2} lineCount={3} />}
    >
      {item => (
        <Screen
          title={t('refund.title')}
          offlineMessage={t('offline')}
          onRefresh={query.refetch}
          footer={
            item.refund.status === 'due' &&
            !isRefundDeferred(item.payment, item.appointment) ? (
              <Button
                label={
                  item.refund.destination
                    ? t('refund.markSent')
                    : t('refund.waitingForDestination')
                }
                isDisabled={!isOnline || !item.refund.destination}
                onPress={() => setIsConfirming(true)}
              />
            ) : (
              <LeaveItemButton hasNextItem={hasNextItem} onPress={leaveItem} />
            )
          }
        >
          <RefundDetails item={item} />
          <ConfirmSheet
            isVisible={isConfirming}
            title={t('refund.confirmTitle', {
              amount: formatMoney(item.refund.amount_egp),
            })}
            message={t('refund.confirmMessage')}
            confirmLabel={t('refund.confirm')}
            isLoading={markRefundSent.isPending}
            error={markRefundSent.error}
            onConfirm={submitConfirmation}
            onClose={() => setIsConfirming(false)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
