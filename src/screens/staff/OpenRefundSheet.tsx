import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { TextField } from '../../components/form/TextField';
import { useToast } from '../../components/Toast';
import { useFormatters } from '../../i18n/useFormatters';
import { useCreateRefund } from '../../services/api/staffRefunds';
import type { Schemas } from '../../services/api/types';
import { createIntegerSchema } from '../../utils/schemas';
import { MAX_REASON_LENGTH, reasonSchema } from './reasonSchema';

interface OpenRefundSheetProps {
  isVisible: boolean;
  payment: Schemas['Payment'];
  /** The payment pays for a visit that is still to come, so only an overpayment is refunded. */
  isVisitUpcoming: boolean;
  onClose: () => void;
}

/** A refund can exceed the fee, because the patient may have sent too much. */
const MAX_REFUND_EGP = 100_000;

const refundSchema = v.object({
  amount_egp: createIntegerSchema(1, MAX_REFUND_EGP),
  reason: reasonSchema,
});

export function OpenRefundSheet({
  isVisible,
  payment,
  isVisitUpcoming,
  onClose,
}: OpenRefundSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDigits, formatMoney } = useFormatters();
  const showToast = useToast();
  const createRefund = useCreateRefund();
  const { control, handleSubmit, setError } = useForm({
    resolver: valibotResolver(refundSchema),
    defaultValues: {
      amount_egp: isVisitUpcoming
        ? ''
        : formatDigits(String(payment.amount_egp)),
      reason: '',
    },
  });

  const submitForm = handleSubmit(values =>
    createRefund.mutate(
      { ...values, payment_id: payment.id },
      {
        onSuccess: () => {
          onClose();
          showToast(t('openRefund.opened'), 'success');
        },
        onError: error => applyFieldErrors(error, setError),
      },
    ),
  );

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('openRefund.title')}
      message={t(
        isVisitUpcoming
          ? 'openRefund.overpaymentMessage'
          : 'openRefund.message',
      )}
      confirmLabel={t('openRefund.confirm')}
      isLoading={createRefund.isPending}
      error={createRefund.error}
      onConfirm={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount_egp"
        label={t('openRefund.amount')}
        hint={t('openRefund.amountHint', {
          fee: formatMoney(payment.amount_egp),
        })}
        keyboardType="number-pad"
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('reason.label')}
        placeholder={t('openRefund.reasonPlaceholder')}
        characterLimit={MAX_REASON_LENGTH}
      />
    </ConfirmSheet>
  );
}
