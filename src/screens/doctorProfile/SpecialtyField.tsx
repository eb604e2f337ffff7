import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { QueryState } from '../../components/QueryState';
import { useFormatters } from '../../i18n/useFormatters';
import { useSpecialties } from '../../services/api/specialties';
import type { CredentialsForm } from './credentialsSchema';
import { useSpecialtyName } from './useSpecialtyName';

export function SpecialtyField({
  control,
}: Pick<CredentialsForm, 'control'>): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { selectLocalized } = useFormatters();
  const query = useSpecialties();
  const { field, fieldState } = useController({
    control,
    name: 'specialty_id',
  });
  const specialtyName = useSpecialtyName(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('fields.specialty');

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <PickerButton
        label={label}
        value={specialtyName}
        placeholder={t('fields.specialtyPlaceholder')}
        isInvalid={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
      >
        <QueryState query={query}>
          {specialties => (
            <ChipGroup
              label={label}
              options={specialties.map(specialty => ({
                value: specialty.id,
                label: selectLocalized(specialty.name_ar, specialty.name_en),
              }))}
              selectedValues={[field.value]}
              onPress={specialtyId => {
                field.onChange(specialtyId);
                setIsSheetOpen(false);
              }}
            />
          )}
        </QueryState>
      </BottomSheet>
    </FieldFrame>
  );
}
