import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUserStorage } from '../../contexts/SessionContext';

const OPEN_PAYMENT_KEY = 'open-payment';

/**
 * Records that the payment form of `appointmentId` is open, until the patient leaves it. The system
 * often kills the app while the patient makes the transfer in the bank's app.
 */
export function useTrackOpenPayment(appointmentId: string | null): void {
  const navigation = useNavigation();
  const storage = useUserStorage();

  useEffect(() => {
    // Without the record the patient still reaches Payment from Appointments, so failures are ignored.
    const saveOpenPayment = (id: string | null): void =>
      void storage.write(OPEN_PAYMENT_KEY, id).catch(() => undefined);
    saveOpenPayment(appointmentId);
    return navigation.addListener('beforeRemove', () => saveOpenPayment(null));
  }, [appointmentId, navigation, storage]);
}

/** Reopens the payment form that was open when the app was killed. */
export function useResumePayment(): void {
  const navigation = useNavigation();
  const storage = useUserStorage();

  useEffect(() => {
    storage.read<string>(OPEN_PAYMENT_KEY).then(
      appointmentId => {
        // A notification may already have opened another screen.
        if (appointmentId && navigation.isFocused()) {
          navigation.navigate('Payment', { appointmentId });
        }
      },
      () => undefined,
    );
  }, [navigation, storage]);
}
