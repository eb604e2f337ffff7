import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useSavePatientProfile } from '../../services/api/account';
import type { Schemas } from '../../services/api/types';
import { formatPhone } from '../../utils/phone';
import { addToDate, getCairoDate, MINUTE_MS } from '../../utils/time';
import {
  createPatientProfileSchema,
  MINIMUM_AGE_YEARS,
  type PatientProfileValues,
} from './patientProfileSchema';

const PICKER_INITIAL_AGE_YEARS = 30;
const PICKER_MAXIMUM_AGE_YEARS = 120;

interface Props {
  /** Absent during setup. */
  profile?: Schemas['PatientProfile'];
  /** The slot that the patient returns to after setup. */
  slotStartsAt?: string;
  onSaved: () => void;
}

export function PatientProfileForm({
  profile,
  slotStartsAt,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const { formatDate, formatInlineDateTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useServerNow(MINUTE_MS);
  const today = getCairoDate(now);
  const latestBirthDate = addToDate(today, -MINIMUM_AGE_YEARS, 'year');
  const saveProfile = useSavePatientProfile();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: valibotResolver(createPatientProfileSchema(latestBirthDate)),
    defaultValues: getInitialValues(profile),
  });

  // The field at fault can be out of view on a small screen.
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  // An effect, because `DiscardGuard` must have re-rendered before the screen is removed.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saveProfile.isSuccess) {
      handleSaved();
    }
  }, [saveProfile.isSuccess]);

  const submitForm = handleSubmit(request =>
    saveProfile.mutate(request, {
      onError: error => applyFieldErrors(error, setError),
    }),
  );

  return (
    <Screen
      title={profile ? t('profile.editTitle') : t('profile.setupTitle')}
      offlineMessage={t('common:offline.action')}
      footer={
        <>
          {hasFieldErrors ? (
            <Notice tone="danger" message={t('errors:codes.invalid_request')} />
          ) : (
            <ErrorNotice error={saveProfile.error} />
          )}
          <Button
            label={
              slotStartsAt
                ? t('profile.saveAndContinue')
                : t('common:actions.save')
            }
            isDisabled={!isOnline}
            isLoading={saveProfile.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {!profile && (
        <Notice
          tone="primary"
          message={
            slotStartsAt
              ? t('profile.bookingIntro', {
                  time: formatInlineDateTime(slotStartsAt, now),
                })
              : t('profile.intro')
          }
        />
      )}
      <Card>
        <TextField
          control={control}
          name="full_name"
          label={t('profile.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <DateField
          control={control}
          name="birth_date"
          label={t('profile.birthDate')}
          hint={t('profile.birthDateHint')}
          initialDate={addToDate(today, -PICKER_INITIAL_AGE_YEARS, 'year')}
          minimumDate={addToDate(today, -PICKER_MAXIMUM_AGE_YEARS, 'year')}
          maximumDate={today}
        />
        <ChoiceField
          control={control}
          name="sex"
          label={t('profile.sex')}
          options={[
            { value: 'female', label: t('common:sex.female') },
            { value: 'male', label: t('common:sex.male') },
          ]}
        />
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          direction="ltr"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        {profile ? (
          <Text variant="bodySmall" color="textMuted">
            {t('profile.consentedOn', {
              date: formatDate(profile.consented_at),
            })}
          </Text>
        ) : (
          <CheckboxField
            control={control}
            name="has_consented"
            label={t('profile.consent')}
          />
        )}
        <Button
          variant="text"
          size="compact"
          icon="lock-closed-outline"
          label={t('profile.readPrivacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !saveProfile.isSuccess}
      />
    </Screen>
  );
}

function getInitialValues(
  profile: Schemas['PatientProfile'] | undefined,
): PatientProfileValues {
  return {
    full_name: profile?.full_name ?? '',
    birth_date: profile?.birth_date ?? '',
    sex: profile?.sex ?? '',
    phone: profile ? formatPhone(profile.phone) : '',
    has_consented: profile !== undefined,
  };
}
