import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ImageField } from '../../components/form/ImageField';
import { TextField } from '../../components/form/TextField';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { Schemas } from '../../services/api/types';
import { LANGUAGES } from '../../utils/languages';
import {
  MAX_BIO_LENGTH,
  MAX_FEE_EGP,
  SEXES,
  type CredentialsForm,
} from './credentialsSchema';
import { SpecialtyField } from './SpecialtyField';

interface FieldsProps {
  form: CredentialsForm;
}

interface FieldsWithImageProps extends FieldsProps {
  saved: Schemas['Credentials'];
  onUploadingChange: (isUploading: boolean) => void;
}

export function NameFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <>
      <TextField
        control={form.control}
        name="full_name_ar"
        label={t('fields.arabicName')}
        hint={t('fields.nameHint')}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('full_name_en')}
      />
      <TextField
        control={form.control}
        name="full_name_en"
        label={t('fields.englishName')}
        keyboardType="ascii-capable"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}

export function PersonalFields({
  form: { control },
  saved,
  onUploadingChange,
}: FieldsWithImageProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const savedImagePath = useSavedImagePath(control, saved, 'photo_path');
  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t('fields.sex')}
        options={SEXES.map(sex => ({
          value: sex,
          label: t(`common:sex.${sex}`),
        }))}
      />
      <ImageField
        isOptional
        control={control}
        name="photo_path"
        purpose="doctor_photo"
        label={t('fields.photo')}
        hint={t('fields.photoHint')}
        savedImagePath={savedImagePath}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}

export function LicenseFields({
  form: { control },
  saved,
  onUploadingChange,
}: FieldsWithImageProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const savedImagePath = useSavedImagePath(
    control,
    saved,
    'license_image_path',
  );
  return (
    <>
      <SpecialtyField control={control} />
      <TextField
        control={control}
        name="syndicate_no"
        label={t('fields.syndicateNumber')}
        hint={t('fields.syndicateNumberHint')}
        keyboardType="number-pad"
      />
      <ImageField
        control={control}
        name="license_image_path"
        purpose="license"
        label={t('fields.license')}
        hint={t('fields.licenseHint')}
        savedImagePath={savedImagePath}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}

export function PracticeFields({
  form: { control },
}: FieldsProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  return (
    <>
      <TextField
        control={control}
        name="years_experience"
        label={t('fields.yearsExperience')}
        keyboardType="number-pad"
      />
      <TextField
        control={control}
        name="fee_egp"
        label={t('fields.feeInput')}
        hint={t('fields.feeHint', { maximum: MAX_FEE_EGP })}
        keyboardType="number-pad"
      />
      <ChoiceField
        allowsMultiple
        control={control}
        name="languages"
        label={t('fields.languages')}
        options={LANGUAGES.map(language => ({
          value: language,
          label: t(`common:languages.${language}`),
        }))}
      />
      <TextField
        multiline
        control={control}
        name="bio_ar"
        label={t('fields.arabicBio')}
        hint={t('fields.bioHint')}
        characterLimit={MAX_BIO_LENGTH}
        style={styles.bio}
      />
      <TextField
        multiline
        control={control}
        name="bio_en"
        label={t('fields.englishBio')}
        keyboardType="ascii-capable"
        characterLimit={MAX_BIO_LENGTH}
        style={styles.bio}
      />
    </>
  );
}

/** Returns the API route of the field's image, or undefined while that route serves another one. */
function useSavedImagePath(
  control: CredentialsForm['control'],
  saved: Schemas['Credentials'],
  name: 'photo_path' | 'license_image_path',
): string | undefined {
  const { id } = useCurrentUser();
  const uploadPath = useWatch({ control, name });
  const imageName = name === 'photo_path' ? 'photo' : 'license';
  return uploadPath === saved[name] ? `/doctors/${id}/${imageName}` : undefined;
}

const styles = StyleSheet.create({
  // A long bio scrolls inside its field, which keeps the counter and the error in view.
  bio: { maxHeight: 176 },
});
