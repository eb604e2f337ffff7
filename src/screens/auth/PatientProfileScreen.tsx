import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useToast } from '../../components/Toast';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { ScreenProps } from '../../routes/types';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import { usePatientProfile } from '../../services/api/account';
import { PatientProfileForm } from './PatientProfileForm';

export function PatientProfileScreen({
  navigation,
  route,
}: ScreenProps<'PatientProfile'>): ReactElement {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const runWhenFocused = useRunWhenFocused();
  const user = useCurrentUser();
  // Fixed at mount, so the first save does not swap the setup form for the editing one.
  const [isEditing] = useState(user.has_profile);
  const profileQuery = usePatientProfile(isEditing);
  const booking = route.params?.booking;

  function leaveScreen(): void {
    if (booking) {
      runWhenFocused(() => navigation.replace('ConfirmBooking', booking));
    } else {
      showToast(t('profile.saved'));
      runWhenFocused(navigation.goBack);
    }
  }

  if (!isEditing) {
    return (
      <PatientProfileForm
        slotStartsAt={booking?.startsAt}
        onSaved={leaveScreen}
      />
    );
  }
  return (
    <QueryScreen title={t('profile.editTitle')} query={profileQuery}>
      {profile => (
        <PatientProfileForm profile={profile} onSaved={leaveScreen} />
      )}
    </QueryScreen>
  );
}
