import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline } from '../../contexts/ApiContext';
import type { ScreenProps } from '../../routes/types';
import { isApiError } from '../../services/api/apiError';
import { useDoctor, useSlots } from '../../services/api/doctors';
import { useStartBooking } from '../booking/useStartBooking';
import { DoctorProfileCard } from './DoctorProfileCard';
import { DoctorUnavailableScreen } from './DoctorUnavailableScreen';
import { SlotPicker, SlotPickerSkeleton } from './SlotPicker';

export function DoctorDetailScreen({
  route,
}: ScreenProps<'DoctorDetail'>): ReactElement {
  const { doctorId } = route.params;
  const { t } = useTranslation('doctors');
  const isOnline = useIsOnline();
  const startBooking = useStartBooking();
  const doctorQuery = useDoctor(doctorId);
  const slotsQuery = useSlots(doctorId);

  if (isApiError(doctorQuery.error, 'not_found')) {
    return <DoctorUnavailableScreen />;
  }
  return (
    <QueryScreen
      title={t('detail.title')}
      query={doctorQuery}
      skeleton={<SkeletonCards cardCount={1} lineCount={6} />}
    >
      {doctor => (
        <Screen
          title={t('detail.title', { context: doctor.sex })}
          offlineMessage={t('detail.offline')}
          onRefresh={() =>
            Promise.all([doctorQuery.refetch(), slotsQuery.refetch()])
          }
        >
          <DoctorProfileCard doctor={doctor} />
          <QueryState query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
            {slots => (
              <SlotPicker
                slots={slots}
                isDisabled={!isOnline}
                onSelect={startsAt => startBooking({ doctorId, startsAt })}
              />
            )}
          </QueryState>
        </Screen>
      )}
    </QueryScreen>
  );
}
