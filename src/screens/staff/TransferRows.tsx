import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../components/InfoRow';
import type { Schemas } from '../../services/api/types';
import { formatPhone } from '../../utils/phone';
import { transferMethodIcons } from '../payment/transferAccount';

/** Wallets are stored in E.164, and wallet apps show and take the national form. */
export function formatTransferAddress(
  method: Schemas['TransferMethod'],
  address: string,
): string {
  return method === 'wallet'
    ? formatPhone(address).replace(/\s/g, '')
    : address;
}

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
