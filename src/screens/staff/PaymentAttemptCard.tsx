import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { OpenRefundSheet } from './OpenRefundSheet';

interface PaymentAttemptCardProps {
  payment: Schemas['Payment'];
  refund?: Schemas['Refund'];
  isVisitUpcoming: boolean;
}

const statusTones: Record<Schemas['PaymentStatus'], Tone> = {
  submitted: 'info',
  confirmed: 'success',
  rejected: 'danger',
};

/** One receipt of an appointment, with its refund or the action that opens one. */
export function PaymentAttemptCard({
  payment,
  refund,
  isVisitUpcoming,
}: PaymentAttemptCardProps): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDay, formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <MenuRow
        icon="receipt-outline"
        label={formatMoney(payment.amount_egp)}
        description={formatDay(payment.created_at)}
        trailing={
          <Badge
            tone={statusTones[payment.status]}
            label={t(`payment.status.${payment.status}`)}
          />
        }
        onPress={() =>
          navigation.navigate('PaymentReview', { paymentId: payment.id })
        }
      />
      {refund && (
        <>
          <Divider />
          <MenuRow
            icon="arrow-undo-outline"
            label={formatMoney(refund.amount_egp)}
            description={t(`refund.status.${refund.status}`)}
            onPress={() =>
              navigation.navigate('RefundReview', { refundId: refund.id })
            }
          />
        </>
      )}
      {!refund && payment.status !== 'submitted' && (
        <Button
          variant="outline"
          size="compact"
          icon="arrow-undo-outline"
          label={t('openRefund.title')}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OpenRefundSheet
        isVisible={isSheetOpen}
        payment={payment}
        isVisitUpcoming={isVisitUpcoming}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
