import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import type { ScreenProps } from '../../routes/types';
import { useAppointment } from '../../services/api/appointments';
import { usePaymentInstructions } from '../../services/api/payments';
import { PaymentForm } from './PaymentForm';
import { PaymentResultView } from './PaymentResultView';
import { getPaymentResult } from './paymentState';
import { useTrackOpenPayment } from './useResumePayment';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { appointmentId } = route.params;
  const { t } = useTranslation('payment');
  const appointmentQuery = useAppointment(appointmentId);
  const instructionsQuery = usePaymentInstructions();
  const result = appointmentQuery.data
    ? getPaymentResult(appointmentQuery.data)
    : null;

  useTrackOpenPayment(result ? null : appointmentId);

  return (
    <QueryScreen title={t('title')} query={appointmentQuery}>
      {appointment =>
        result ? (
          <PaymentResultView
            result={result}
            appointment={appointment}
            instructions={instructionsQuery.data}
            onRefresh={appointmentQuery.refetch}
          />
        ) : (
          <QueryScreen title={t('title')} query={instructionsQuery}>
            {instructions => (
              // Each attempt gets a new form, and with it a new idempotency key.
              <PaymentForm
                key={appointment.payment?.id}
                appointment={appointment}
                instructions={instructions}
              />
            )}
          </QueryScreen>
        )
      }
    </QueryScreen>
  );
}
