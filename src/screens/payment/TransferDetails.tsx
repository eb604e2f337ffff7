import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../../components/CopyRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

interface TransferDetailsProps {
  appointment: Schemas['Appointment'];
  account: Schemas['ReceivingAccount'];
}

/** What to enter in the bank's app. */
export function TransferDetails({
  appointment,
  account,
}: TransferDetailsProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatMoney } = useFormatters();
  const hints = [
    account.holder_name && t('transfer.holder', { name: account.holder_name }),
    t(
      account.method === 'wallet'
        ? 'transfer.walletHint'
        : 'transfer.referenceHint',
    ),
  ];
  return (
    <>
      <CopyRow
        label={t('transfer.amount')}
        value={String(appointment.fee_egp)}
        displayValue={formatMoney(appointment.fee_egp)}
      />
      <CopyRow
        label={t(`receivingAddress.${account.method}`)}
        value={account.address}
      />
      <CopyRow label={t('transfer.reference')} value={appointment.reference} />
      <Text variant="caption" color="textMuted">
        {hints.filter(Boolean).join('\n')}
      </Text>
    </>
  );
}
