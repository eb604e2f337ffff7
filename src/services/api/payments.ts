import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { MINUTE_MS } from '../../utils/time';
import { queryKeys, useInvalidate } from './queryKeys';
import type { Schemas } from './types';

export function usePaymentInstructions(): UseQueryResult<
  Schemas['PaymentInstructions']
> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.payment_instructions,
    queryFn: () => api.get('/payment-instructions'),
    // The team's opening and closing times pass while a screen is open.
    refetchInterval: MINUTE_MS,
    meta: { persist: true },
  });
}

/** A retry with the same `idempotencyKey` returns the first attempt's payment. */
export function useSubmitPayment(
  appointmentId: string,
  idempotencyKey: string,
): UseMutationResult<Schemas['Payment'], Error, Schemas['PaymentRequest']> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: body =>
      api.post('/appointments/{id}/payments', {
        path: { id: appointmentId },
        body,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    onSuccess: () => invalidate('appointments'),
  });
}

export function useSaveRefundDestination(): UseMutationResult<
  Schemas['RefundDestination'],
  Error,
  Schemas['RefundDestination']
> {
  const api = useApi();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: body => api.put('/me/refund-destination', { body }),
    onSuccess: () => invalidate('appointments'),
  });
}
