import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline } from '../../contexts/ApiContext';
import type { ScreenProps } from '../../routes/types';
import {
  useStaffRefund,
  useStaffRefunds,
} from '../../services/api/staffRefunds';
import { LeaveItemButton } from './LeaveItemButton';
import { MarkRefundSentSheet } from './MarkRefundSentSheet';
import { isRefundDeferred } from './refundDeferral';
import { RefundDetails } from './RefundDetails';
import { useQueueNavigation } from './useQueueNavigation';
import { useShownDestinations } from './useShownDestinations';

export function RefundReviewScreen({
  navigation,
  route,
}: ScreenProps<'RefundReview'>): ReactElement {
  const { refundId } = route.params;
  const { t } = useTranslation('staff');
  const isOnline = useIsOnline();
  const query = useStaffRefund(refundId);
  const { data: queue = [] } = useStaffRefunds();
  const shownDestinations = useShownDestinations(
    query.data?.refund.destination,
  );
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
          <RefundDetails
            item={item}
            hasDestinationChanged={shownDestinations.length > 1}
          />
          <MarkRefundSentSheet
            isVisible={isConfirming}
            refund={item.refund}
            destinations={shownDestinations}
            onMarked={() => finishReview(t('refund.marked'))}
            onClose={() => setIsConfirming(false)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
