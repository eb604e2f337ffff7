import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow';
import type { Schemas } from '../../services/api/types';
import {
  formatTransferAddress,
  transferMethodIcons,
} from '../payment/transferAccount';

export function TransferMethodRow({
  method,
}: {
  method: Schemas['TransferMethod'];
}): ReactElement {
  const { t } = useTranslation(['staff', 'payment']);
  return (
    <InfoRow
      icon={transferMethodIcons[method]}
      label={t('fields.method')}
      value={t(`payment:methods.${method}`)}
    />
  );
}

/** How `payment` was sent, and from which account. */
export function TransferRows({
  payment,
}: {
  payment: Schemas['Payment'];
}): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <>
      <TransferMethodRow method={payment.method} />
      {payment.sender !== '' && (
        <InfoRow
          icon="swap-horizontal-outline"
          label={t('fields.sender')}
          value={formatTransferAddress(payment.method, payment.sender)}
          valueDirection="ltr"
        />
      )}
    </>
  );
}
