import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import { SkeletonCards } from '../../components/Skeleton';
import type { ScreenProps } from '../../routes/types';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import { isApiError } from '../../services/api/apiError';
import { useDoctor, useSlots } from '../../services/api/doctors';
import { usePaymentInstructions } from '../../services/api/payments';
import { DoctorUnavailableScreen } from '../doctors/DoctorUnavailableScreen';
import { BookingForm } from './BookingForm';

export function ConfirmBookingScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmBooking'>): ReactElement {
  const { doctorId, startsAt } = route.params;
  const { t } = useTranslation('booking');
  const runWhenFocused = useRunWhenFocused();
  const doctorQuery = useDoctor(doctorId);
  const slotsQuery = useSlots(doctorId);
  const { data: instructions } = usePaymentInstructions();

  if (isApiError(doctorQuery.error, 'not_found')) {
    return <DoctorUnavailableScreen />;
  }

  // Going back from Payment leads to the held appointment, not to the doctor's slots.
  const openPayment = (appointmentId: string): void =>
    navigation.reset({
      index: 1,
      routes: [
        { name: 'PatientTabs', params: { screen: 'Appointments' } },
        { name: 'Payment', params: { appointmentId } },
      ],
    });

  return (
    <QueryScreen
      title={t('title')}
      query={doctorQuery}
      skeleton={<SkeletonCards cardCount={2} lineCount={3} />}
    >
      {doctor => (
        <BookingForm
          doctor={doctor}
          startsAt={startsAt}
          slotsQuery={slotsQuery}
          instructions={instructions}
          onChangeSlot={nextStartsAt =>
            navigation.setParams({ startsAt: nextStartsAt })
          }
          onBooked={id => runWhenFocused(() => openPayment(id))}
          onDoctorMissing={() => void doctorQuery.refetch()}
        />
      )}
    </QueryScreen>
  );
}
