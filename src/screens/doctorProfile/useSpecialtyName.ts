import { useFormatters } from '../../i18n/useFormatters';
import { useSpecialties } from '../../services/api/specialties';

/** Returns the localized name of `specialtyId`, or undefined until the specialties have loaded. */
export function useSpecialtyName(specialtyId?: number): string | undefined {
  const { selectLocalized } = useFormatters();
  const specialty = useSpecialties().data?.find(({ id }) => id === specialtyId);
  return specialty && selectLocalized(specialty.name_ar, specialty.name_en);
}
