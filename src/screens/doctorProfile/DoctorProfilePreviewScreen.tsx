import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { ScreenProps } from '../../routes/types';
import {
  useAvailability,
  useAvailabilityPreview,
} from '../../services/api/availability';
import { useCredentials } from '../../services/api/credentials';
import { useSpecialties } from '../../services/api/specialties';
import type { Schemas } from '../../services/api/types';
import { DoctorProfileCard } from '../doctors/DoctorProfileCard';
import { SlotPickerSkeleton } from '../doctors/SlotPicker';
import { SlotPreview } from './SlotPreview';

const profileSkeleton = <SkeletonCards cardCount={1} lineCount={6} />;

export function DoctorProfilePreviewScreen({
  navigation,
}: ScreenProps<'DoctorProfilePreview'>): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const credentialsQuery = useCredentials();
  const specialtiesQuery = useSpecialties();
  const availabilityQuery = useAvailability();

  return (
    <QueryScreen
      title={t('preview.title')}
      query={credentialsQuery}
      skeleton={profileSkeleton}
    >
      {credentials => (
        <Screen
          title={t('preview.title')}
          footer={
            <Button
              variant="outline"
              icon="create-outline"
              label={t('edit.title')}
              onPress={() => navigation.navigate('EditDoctorProfile')}
            />
          }
        >
          <Notice
            icon="eye-outline"
            tone={credentials.status === 'verified' ? 'primary' : 'warning'}
            message={
              credentials.status === 'verified'
                ? t('preview.visible')
                : t('preview.hidden')
            }
          />
          <QueryState query={specialtiesQuery} skeleton={profileSkeleton}>
            {specialties => (
              <OwnProfileCard
                credentials={credentials}
                specialties={specialties}
              />
            )}
          </QueryState>
          <QueryState
            query={availabilityQuery}
            skeleton={<SlotPickerSkeleton />}
          >
            {availability => <SavedSlots availability={availability} />}
          </QueryState>
        </Screen>
      )}
    </QueryScreen>
  );
}

interface OwnProfileCardProps {
  credentials: Schemas['Credentials'];
  specialties: Schemas['Specialty'][];
}

/** Built from the credentials, because the public route hides an unverified doctor. */
function OwnProfileCard({
  credentials,
  specialties,
}: OwnProfileCardProps): ReactElement | null {
  const { id } = useCurrentUser();
  const specialty = specialties.find(
    item => item.id === credentials.specialty_id,
  );
  if (!specialty || !credentials.sex) {
    return null;
  }
  const doctor: Schemas['Doctor'] = {
    id,
    specialty,
    sex: credentials.sex,
    is_verified: credentials.status === 'verified',
    photo_path: credentials.photo_path,
    slot_minutes: credentials.slot_minutes,
    full_name_ar: credentials.full_name_ar ?? '',
    full_name_en: credentials.full_name_en ?? '',
    syndicate_no: credentials.syndicate_no ?? '',
    years_experience: credentials.years_experience ?? 0,
    fee_egp: credentials.fee_egp ?? 0,
    bio_ar: credentials.bio_ar ?? '',
    bio_en: credentials.bio_en ?? '',
    languages: credentials.languages ?? [],
  };
  return <DoctorProfileCard doctor={doctor} />;
}

function SavedSlots({
  availability: { slot_minutes, windows },
}: {
  availability: Schemas['Availability'];
}): ReactElement {
  return (
    <SlotPreview query={useAvailabilityPreview({ slot_minutes, windows })} />
  );
}
