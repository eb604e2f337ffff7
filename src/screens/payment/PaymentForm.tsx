import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ImageField } from '../../components/form/ImageField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSubmitPayment } from '../../services/api/payments';
import type { Schemas } from '../../services/api/types';
import { useIdempotencyKey } from '../../services/api/useIdempotencyKey';
import { SECOND_MS } from '../../utils/time';
import { BookingProgress } from './BookingProgress';
import { ConfirmationHours } from './ConfirmationHours';
import { PaymentNotices } from './PaymentNotices';
import { isSlotReleased } from './paymentState';
import { StepCard } from './StepCard';
import { transferMethodIcons } from './transferAccount';
import { TransferAddressField } from './TransferAddressField';
import { TransferDetails } from './TransferDetails';
import { useReceiptForm } from './useReceiptForm';

interface PaymentFormProps {
  appointment: Schemas['Appointment'];
  instructions: Schemas['PaymentInstructions'];
}

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** The transfer's steps. Once the slot is released or the doctor is absent, it takes a receipt but shows no account to pay. */
export function PaymentForm({
  appointment,
  instructions,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payment');
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const submission = useSubmitPayment(appointment.id, useIdempotencyKey());
  const [isUploading, setIsUploading] = useState(false);
  const methods = [
    ...new Set(instructions.accounts.map(account => account.method)),
  ];
  const { control, formState, handleSubmit, setError } = useReceiptForm(
    appointment,
    methods[0] ?? 'instapay',
  );
  const method = useWatch({ control, name: 'method' });

  if (formState.isLoading) {
    return (
      <Screen title={t('title')}>
        <SkeletonCards />
      </Screen>
    );
  }

  const submitReceipt = handleSubmit(async receipt => {
    try {
      await submission.mutateAsync(receipt);
      haptics.triggerFeedback('success');
    } catch (error) {
      applyFieldErrors(error, setError);
    }
  });

  const isReleased = isSlotReleased(appointment, now);
  const isTransferDue = !isReleased && !appointment.is_doctor_absent;
  const account = instructions.accounts.find(
    candidate => candidate.method === method,
  );
  // The image field may be scrolled out of view, and unlike a text field it cannot take focus.
  const isReceiptMissing =
    !isUploading && formState.errors.proof_path?.message === 'required';

  return (
    <Screen
      title={t('title')}
      offlineMessage={t('offline')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          {isReceiptMissing && (
            <Notice tone="danger" message={t('receipt.missing')} />
          )}
          <Button
            label={t(isUploading ? 'receipt.uploading' : 'receipt.submit')}
            isLoading={submission.isPending}
            isDisabled={!isOnline || isUploading}
            onPress={() => void submitReceipt()}
          />
        </>
      }
    >
      {!isReleased && <BookingProgress status={appointment.status} />}
      <PaymentNotices
        appointment={appointment}
        instructions={instructions}
        now={now}
      />

      <StepCard
        stepNumber={1}
        title={t(isTransferDue ? 'transfer.title' : 'transfer.pastTitle')}
      >
        <ChoiceField
          control={control}
          name="method"
          label={t('transfer.method')}
          options={methods.map(value => ({
            value,
            label: t(`methods.${value}`),
            icon: transferMethodIcons[value],
          }))}
        />
        {isTransferDue && account && (
          <TransferDetails appointment={appointment} account={account} />
        )}
      </StepCard>

      <StepCard stepNumber={2} title={t('receipt.title')}>
        <ImageField
          control={control}
          name="proof_path"
          purpose="payment_proof"
          label={t('receipt.label')}
          prompt={t('receipt.prompt')}
          isLabelHidden
          onUploadingChange={setIsUploading}
        />
        <TransferAddressField
          control={control}
          name="sender"
          method={method}
          label={t(`ownAddress.${method}`)}
          hint={t('receipt.senderHint')}
        />
      </StepCard>

      <StepCard stepNumber={3} title={t('hours.title')}>
        <ConfirmationHours instructions={instructions} now={now} />
      </StepCard>
    </Screen>
  );
}
