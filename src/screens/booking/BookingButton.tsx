import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { isApiError } from '../../services/api/apiError';

interface BookingButtonProps {
  /** The failure of the last attempt. */
  error: unknown;
  feeEgp: number;
  isLoading: boolean;
  onConfirm: () => void;
  onChooseTime: () => void;
}

/** The errors that only another time can resolve. */
const SLOT_CONFLICT_CODES = [
  'slot_taken',
  'slot_unavailable',
  'patient_overlap',
] as const;

/** The errors that the patient's other appointments cause. */
const OTHER_APPOINTMENT_CODES = [
  'too_many_unconfirmed',
  'idempotency_key_reused',
] as const;

/** Confirms the booking, or leads to what resolves the last attempt's error. */
export function BookingButton({
  error,
  feeEgp,
  isLoading,
  onConfirm,
  onChooseTime,
}: BookingButtonProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [initialFeeEgp] = useState(feeEgp);

  if (SLOT_CONFLICT_CODES.some(code => isApiError(error, code))) {
    return <Button label={t('chooseAnotherTime')} onPress={onChooseTime} />;
  }
  if (OTHER_APPOINTMENT_CODES.some(code => isApiError(error, code))) {
    return (
      <Button
        label={t('viewAppointments')}
        onPress={() =>
          navigation.navigate(
            'PatientTabs',
            { screen: 'Appointments' },
            { pop: true },
          )
        }
      />
    );
  }
  return (
    <Button
      label={
        feeEgp === initialFeeEgp
          ? t('confirm')
          : t('confirmNewFee', { fee: formatMoney(feeEgp) })
      }
      isLoading={isLoading}
      isDisabled={!isOnline}
      onPress={onConfirm}
    />
  );
}
