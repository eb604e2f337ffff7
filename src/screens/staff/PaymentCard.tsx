import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { InfoRow } from '../../components/InfoRow';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';
import { describeUrgency } from './paymentUrgency';
import { QueueCard } from './QueueCard';
import { TransferMethodRow } from './TransferRows';

export function PaymentCard({
  item: { payment, appointment, attempt_number: attemptNumber },
}: {
  item: Schemas['StaffPayment'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useServerNow(MINUTE_MS);
  return (
    <QueueCard
      appointment={appointment}
      amountEgp={payment.amount_egp}
      badges={
        <>
          <Badge {...describeUrgency(appointment, now, t, formatters)} />
          {attemptNumber > 1 && (
            <Badge
              tone="neutral"
              label={t('payment.attempt', { attemptNumber })}
            />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('PaymentReview', { paymentId: payment.id })
      }
    >
      <TransferMethodRow method={payment.method} />
      <InfoRow
        icon="time-outline"
        label={t('fields.sent')}
        value={formatters.formatTimeAgo(payment.created_at, now)}
      />
    </QueueCard>
  );
}
