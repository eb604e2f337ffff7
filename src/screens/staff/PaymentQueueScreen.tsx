import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../routes/types';
import { useStaffPayments } from '../../services/api/staffPayments';
import { PaymentCard } from './PaymentCard';
import { QueueScreen } from './QueueScreen';

export function PaymentQueueScreen({
  navigation,
}: ScreenProps<'PaymentQueue'>): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <QueueScreen
      title={t('queues.payment.title')}
      subtitle={t('queues.payment.order')}
      query={useStaffPayments()}
      getItemId={item => item.payment.id}
      renderItem={item => <PaymentCard item={item} />}
      empty={
        <EmptyState
          illustration="success"
          title={t('queues.payment.emptyTitle')}
          message={t('queues.payment.emptyMessage')}
          action={{ label: t('backToQueues'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
