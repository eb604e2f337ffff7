import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useUserStorage } from '../../contexts/SessionContext';
import type { Schemas } from '../../services/api/types';
import {
  formatTransferAddress,
  isValidTransferAddress,
  transferAddressSchema,
  transferMethodSchema,
} from './transferAccount';

type Receipt = Schemas['PaymentRequest'];

interface ReceiptDraft {
  /** The attempt that the draft follows. A later attempt has used the draft's image. */
  previousPaymentId?: string;
  receipt: Receipt;
}

const receiptSchema = v.pipe(
  v.object({
    proof_path: v.pipe(v.string(), v.nonEmpty('required')),
    method: transferMethodSchema,
    sender: transferAddressSchema,
  }),
  v.forward(
    v.partialCheck(
      [['method'], ['sender']],
      ({ method, sender }) => isValidTransferAddress(method, sender),
      'invalid_phone',
    ),
    ['sender'],
  ),
);

/** The receipt form, which keeps a draft in encrypted storage so that it survives a restart. */
export function useReceiptForm(
  appointment: Schemas['Appointment'],
  defaultMethod: Schemas['TransferMethod'],
): UseFormReturn<Receipt> {
  const storage = useUserStorage();
  const { payment } = appointment;
  const draftKey = `receipt-draft.${appointment.id}`;

  const form = useForm<Receipt>({
    resolver: valibotResolver(receiptSchema),
    // Otherwise a missing image would stop the schema before it checks the sender against the method.
    criteriaMode: 'all',
    defaultValues: async () => {
      const draft = await storage
        .read<ReceiptDraft>(draftKey)
        .catch(() => null);
      if (draft && draft.previousPaymentId === payment?.id) {
        return draft.receipt;
      }
      return {
        proof_path: '',
        method: payment?.method ?? defaultMethod,
        sender: payment
          ? formatTransferAddress(payment.method, payment.sender)
          : '',
      };
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const draft: ReceiptDraft = {
            previousPaymentId: payment?.id,
            receipt: values,
          };
          // The form keeps its values in memory, so a failed write loses only the copy for a restart.
          storage.write(draftKey, draft).catch(() => undefined);
        },
      }),
    [draftKey, payment?.id, storage, subscribe],
  );

  return form;
}
