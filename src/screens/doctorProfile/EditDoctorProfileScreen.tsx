import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline } from '../../contexts/ApiContext';
import {
  useCredentials,
  useSubmitCredentials,
} from '../../services/api/credentials';
import type { Schemas } from '../../services/api/types';
import {
  LicenseFields,
  NameFields,
  PersonalFields,
  PracticeFields,
} from './CredentialsFields';
import { hasReviewedChange, REVIEWED_FIELDS } from './credentialsSchema';
import { LicenseRows, NameRows } from './CredentialsSummary';
import { useCredentialsForm } from './useCredentialsForm';
import { useLeaveAfterSave } from './useLeaveAfterSave';

type CredentialsRequest = Schemas['CredentialsRequest'];

export function EditDoctorProfileScreen(): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <QueryScreen
      title={t('edit.title')}
      query={useCredentials()}
      skeleton={<SkeletonCards cardCount={2} lineCount={4} />}
    >
      {saved => <ProfileForm saved={saved} />}
    </QueryScreen>
  );
}

function ProfileForm({
  saved,
}: {
  saved: Schemas['Credentials'];
}): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const isOnline = useIsOnline();
  const form = useCredentialsForm(saved);
  const { dirtyFields, errors, isDirty, isSubmitted } = useFormState({
    control: form.control,
  });
  const submitCredentials = useSubmitCredentials();
  const { isSaved, leaveScreen } = useLeaveAfterSave();
  const [uploadCount, setUploadCount] = useState(0);
  const [unconfirmedRequest, setUnconfirmedRequest] =
    useState<CredentialsRequest | null>(null);
  // An edit made before a booking arrived stays editable, so that it can be undone.
  const isLocked =
    saved.has_upcoming_appointments &&
    !REVIEWED_FIELDS.some(name => dirtyFields[name]);

  const saveProfile = (request: CredentialsRequest): void => {
    setUnconfirmedRequest(null);
    submitCredentials.mutate(request, {
      onSuccess: () => leaveScreen(t('edit.saved')),
      onError: error => applyFieldErrors(error, form.setError),
    });
  };
  const submitForm = form.handleSubmit(request =>
    saved.status === 'verified' && hasReviewedChange(saved, request)
      ? setUnconfirmedRequest(request)
      : saveProfile(request),
  );

  const fieldProps = {
    form,
    saved,
    onUploadingChange: (isUploading: boolean) =>
      setUploadCount(count => count + (isUploading ? 1 : -1)),
  };
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  return (
    <Screen
      title={t('edit.title')}
      offlineMessage={t('offline')}
      footer={
        <>
          {hasFieldErrors ? (
            <Notice tone="danger" message={t('invalidFields')} />
          ) : (
            <ErrorNotice error={submitCredentials.error} />
          )}
          <Button
            label={uploadCount > 0 ? t('uploading') : t('common:actions.save')}
            isLoading={submitCredentials.isPending}
            isDisabled={!isOnline || uploadCount > 0}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <SectionHeader
        title={t('edit.publicSection')}
        detail={t('edit.publicDetail')}
      />
      <Card>
        <PracticeFields form={form} />
        <PersonalFields {...fieldProps} />
      </Card>
      <SectionHeader title={t('edit.reviewedSection')} />
      {isLocked ? (
        <Card>
          <Notice icon="lock-closed-outline" message={t('edit.locked')} />
          <NameRows values={saved} />
          <LicenseRows values={saved} />
        </Card>
      ) : (
        <Card>
          <Notice tone="warning" message={t('edit.reviewNotice')} />
          <NameFields form={form} />
          <LicenseFields {...fieldProps} />
        </Card>
      )}
      {unconfirmedRequest && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('edit.warning.title')}
          message={t('edit.warning.message')}
          confirmLabel={t('edit.warning.confirm')}
          cancelLabel={t('edit.warning.cancel')}
          onConfirm={() => saveProfile(unconfirmedRequest)}
          onClose={() => setUnconfirmedRequest(null)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
