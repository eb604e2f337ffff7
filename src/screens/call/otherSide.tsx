import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { DoctorAvatar } from '../../components/DoctorAvatar';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

export interface OtherSide {
  id: string;
  isDoctor: boolean;
  /** Translation options for a sentence about this person. */
  subject: { name: string; context?: Schemas['Sex'] };
}

/** The participant of `appointment` who is not the current user. */
export function useOtherSide(appointment: Schemas['Appointment']): OtherSide {
  const { t } = useTranslation();
  const { formatDoctorName } = useFormatters();
  const { doctor, patient } = appointment;
  return useCurrentUser().id === patient.id
    ? {
        id: doctor.id,
        isDoctor: true,
        subject: { name: formatDoctorName(doctor), context: doctor.sex },
      }
    : {
        id: patient.id,
        isDoctor: false,
        subject: {
          name: patient.full_name || t('deletedUser'),
          context: patient.sex,
        },
      };
}

interface OtherSideAvatarProps {
  appointment: Schemas['Appointment'];
  size: number;
}

export function OtherSideAvatar({
  appointment,
  size,
}: OtherSideAvatarProps): ReactElement {
  const { doctor, patient } = appointment;
  return useOtherSide(appointment).isDoctor ? (
    <DoctorAvatar doctor={doctor} size={size} />
  ) : (
    <Avatar id={patient.id} name={patient.full_name} size={size} />
  );
}
