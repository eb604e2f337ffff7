import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { InfoRow } from '../../components/InfoRow';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useStaffRefunds } from '../../services/api/staffRefunds';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';
import { QueueCard } from './QueueCard';
import { QueueScreen } from './QueueScreen';
import { TransferMethodRow } from './TransferRows';

export function RefundQueueScreen({
  navigation,
}: ScreenProps<'RefundQueue'>): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <QueueScreen
      title={t('queues.refund.title')}
      subtitle={t('queues.refund.order')}
      query={useStaffRefunds()}
      getItemId={item => item.refund.id}
      renderItem={item => <RefundCard item={item} />}
      empty={
        <EmptyState
          illustration="success"
          title={t('queues.refund.emptyTitle')}
          message={t('queues.refund.emptyMessage')}
          action={{ label: t('backToQueues'), onPress: navigation.goBack }}
        />
      }
    />
  );
}

function RefundCard({
  item: { refund, appointment },
}: {
  item: Schemas['StaffRefund'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  return (
    <QueueCard
      appointment={appointment}
      amountEgp={refund.amount_egp}
      badges={
        refund.destination ? (
          <Badge tone="success" label={t('refund.ready')} />
        ) : (
          <Badge tone="warning" label={t('refund.noDestination')} />
        )
      }
      onPress={() =>
        navigation.navigate('RefundReview', { refundId: refund.id })
      }
    >
      {refund.destination && (
        <TransferMethodRow method={refund.destination.method} />
      )}
      <InfoRow
        icon="time-outline"
        label={t('fields.opened')}
        value={formatTimeAgo(refund.created_at, now)}
      />
    </QueueCard>
  );
}
