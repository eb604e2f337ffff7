import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { DoctorAvatar } from '../../components/DoctorAvatar';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

interface Participant {
  name: string;
  /** A doctor's specialty, or a patient's sex and age. */
  detail: string;
  renderAvatar: (size?: number) => ReactElement;
}

/** Describes the participant of `thread` who is not `userId`. */
export function useParticipant(
  { doctor, patient }: Schemas['Thread'],
  userId: string,
): Participant {
  const { t } = useTranslation();
  const { formatDetails, formatDoctorName, formatYears, selectLocalized } =
    useFormatters();

  if (userId === patient.id) {
    return {
      name: formatDoctorName(doctor),
      detail: selectLocalized(
        doctor.specialty.name_ar,
        doctor.specialty.name_en,
      ),
      renderAvatar: size => <DoctorAvatar doctor={doctor} size={size} />,
    };
  }
  return {
    name: patient.full_name,
    detail: formatDetails([
      patient.sex ? t(`sex.${patient.sex}`) : '',
      patient.age ? formatYears(patient.age) : '',
    ]),
    renderAvatar: size => (
      <Avatar id={patient.id} name={patient.full_name} size={size} />
    ),
  };
}
