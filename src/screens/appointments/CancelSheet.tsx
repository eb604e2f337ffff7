import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/Toast';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useCancelAppointment } from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';

interface CancelSheetProps {
  appointment: Schemas['Appointment'];
  onClose: () => void;
}

function getConsequence({
  payment,
}: Schemas['Appointment']): 'unpaid' | 'inReview' | 'paid' {
  if (payment?.status === 'confirmed') {
    return 'paid';
  }
  return payment?.status === 'submitted' ? 'inReview' : 'unpaid';
}

/** Confirms a cancellation and says what happens to the money. It is open while mounted. */
export function CancelSheet({
  appointment,
  onClose,
}: CancelSheetProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatMoney } = useFormatters();
  const { haptics } = useServices();
  const showToast = useToast();
  const cancellation = useCancelAppointment(appointment.id);

  const cancelAppointment = (): void =>
    cancellation.mutate(undefined, {
      onSuccess: () => {
        haptics.triggerFeedback('warning');
        showToast(t('cancel.done'));
        onClose();
      },
    });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('cancel.title')}
      message={t(`cancel.${getConsequence(appointment)}`, {
        fee: formatMoney(appointment.fee_egp),
      })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={cancelAppointment}
      onClose={onClose}
    />
  );
}
