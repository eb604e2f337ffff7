import type { ReactElement } from 'react';
import { useFormatters } from '../i18n/useFormatters';
import type { Schemas } from '../services/api/types';
import { Avatar } from './Avatar';

interface DoctorAvatarProps {
  doctor: Pick<
    Schemas['DoctorSummary'],
    'id' | 'full_name_ar' | 'full_name_en' | 'photo_path'
  >;
  size?: number;
}

export function DoctorAvatar({
  doctor,
  size,
}: DoctorAvatarProps): ReactElement {
  const { selectLocalized } = useFormatters();
  return (
    <Avatar
      id={doctor.id}
      name={selectLocalized(doctor.full_name_ar, doctor.full_name_en)}
      imagePath={doctor.photo_path && `/doctors/${doctor.id}/photo`}
      imageVersion={doctor.photo_path}
      size={size}
    />
  );
}
