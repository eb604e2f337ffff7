import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { RefundDestinationSheet } from '../payment/RefundDestinationSheet';
import {
  formatTransferAddress,
  transferMethodIcons,
} from '../payment/transferAccount';

export function RefundCard({
  refund,
  status,
  now,
}: {
  refund: Schemas['Refund'];
  status: Schemas['AppointmentStatus'];
  now: number;
}): ReactElement {
  const { t } = useTranslation(['appointments', 'payment']);
  const { formatInlineDateTime, formatMoney } = useFormatters();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { destination, sent_at: sentAt } = refund;
  const isDue = refund.status === 'due';
  const isVisitActive = status === 'confirmed' || status === 'in_progress';
  const waitingKey = isVisitActive ? 'refund.afterVisit' : 'refund.waiting';
  const dueDescription = t(
    destination ? waitingKey : 'refund.needsDestination',
  );

  return (
    <Card isHighlighted={isDue && !destination}>
      <MenuRow
        icon={isDue ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
        tone={isDue ? 'warning' : 'success'}
        label={t(`refund.title.${refund.status}`)}
        description={
          sentAt
            ? t('refund.sentAt', { time: formatInlineDateTime(sentAt, now) })
            : dueDescription
        }
      />
      <InfoRow
        icon="cash-outline"
        label={t('payment:transfer.amount')}
        value={formatMoney(refund.amount_egp)}
        isEmphasized
      />
      {destination && (
        <InfoRow
          icon={transferMethodIcons[destination.method]}
          label={t(`payment:methods.${destination.method}`)}
          value={formatTransferAddress(destination.method, destination.address)}
          valueDirection="ltr"
        />
      )}
      {refund.reason ? (
        <Text variant="bodySmall" color="textMuted" direction="content">
          {refund.reason}
        </Text>
      ) : null}
      {isDue && (
        <Button
          label={t(
            destination ? 'refund.changeDestination' : 'refund.addDestination',
          )}
          variant={destination ? 'outline' : 'primary'}
          size="compact"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <RefundDestinationSheet
        isVisible={isSheetOpen}
        destination={destination}
        onSaved={() => showToast(t('refund.destinationSaved'))}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
