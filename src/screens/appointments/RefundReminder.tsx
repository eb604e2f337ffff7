import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

/** Leads to a refund that cannot be sent until the patient names an account. */
export function RefundReminder({
  refund,
}: {
  refund: Schemas['Refund'];
}): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="arrow-undo-outline"
      title={t('refund.reminderTitle', {
        amount: formatMoney(refund.amount_egp),
      })}
      message={t('refund.needsDestination')}
      action={{
        label: t('refund.addDestination'),
        onPress: () =>
          navigation.navigate('AppointmentDetail', {
            appointmentId: refund.appointment_id,
          }),
      }}
    />
  );
}
