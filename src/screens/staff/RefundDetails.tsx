import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../../components/CopyRow';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { TitledCard } from '../../components/TitledCard';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { formatTransferAddress } from '../payment/transferAccount';
import { AppointmentLink } from './AppointmentLink';
import { PatientRow, ReferenceRow, StartTimeRow } from './AppointmentRows';
import { ReasonCard } from './ReasonCard';
import { isRefundDeferred } from './refundDeferral';
import { TransferRows } from './TransferRows';

export function RefundDetails({
  item: { refund, payment, appointment },
  hasDestinationChanged,
}: {
  item: Schemas['StaffRefund'];
  hasDestinationChanged: boolean;
}): ReactElement {
  const { t } = useTranslation(['staff', 'payment']);
  const { formatDateTime, formatMoney } = useFormatters();
  const { destination } = refund;
  const isDue = refund.status === 'due';

  return (
    <>
      {refund.sent_at ? (
        <Notice
          tone="success"
          message={t('refund.sentAt', { time: formatDateTime(refund.sent_at) })}
        />
      ) : null}
      {isDue && isRefundDeferred(payment, appointment) && (
        <Notice
          tone="warning"
          title={t('refund.deferred')}
          message={t('refund.deferredMessage')}
        />
      )}
      {isDue && !destination && (
        <Notice
          tone="warning"
          title={t('refund.noDestination')}
          message={t('refund.noDestinationMessage')}
        />
      )}
      {isDue && hasDestinationChanged && (
        <Notice
          tone="warning"
          title={t('refund.destinationChanged')}
          message={t('refund.destinationChangedMessage')}
        />
      )}
      <TitledCard icon="arrow-undo-outline" title={t('refund.transfer')}>
        <CopyRow
          label={t('fields.amount')}
          value={String(refund.amount_egp)}
          displayValue={formatMoney(refund.amount_egp)}
        />
        {destination && (
          <CopyRow
            label={t(`payment:receivingAddress.${destination.method}`)}
            value={formatTransferAddress(
              destination.method,
              destination.address,
            )}
          />
        )}
      </TitledCard>
      <ReasonCard reason={refund.reason ?? t('refund.visitNotHeld')} />
      <TitledCard icon="receipt-outline" title={t('refund.originalPayment')}>
        <PatientRow appointment={appointment} />
        <ReferenceRow appointment={appointment} />
        <StartTimeRow appointment={appointment} />
        <InfoRow
          icon="cash-outline"
          label={t('fields.fee')}
          value={formatMoney(payment.amount_egp)}
        />
        <TransferRows payment={payment} />
      </TitledCard>
      <AppointmentLink appointmentId={appointment.id} />
    </>
  );
}
