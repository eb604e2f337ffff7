import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ProgressSteps } from '../../components/ProgressSteps';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useSubmitCredentials } from '../../services/api/credentials';
import type { Schemas } from '../../services/api/types';
import {
  LicenseFields,
  NameFields,
  PersonalFields,
  PracticeFields,
} from './CredentialsFields';
import { convertToDraft } from './credentialsSchema';
import { fieldsByStep, findStep, STEPS, type Step } from './credentialsSteps';
import { RejectionNotice } from './RejectionNotice';
import { ReviewStep } from './ReviewStep';
import { useCredentialsForm } from './useCredentialsForm';
import { useDraftAutosave } from './useDraftAutosave';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Collects the credentials step by step, starting at the first incomplete step of `saved`. */
export function CredentialsStepper({
  saved,
}: {
  saved: Schemas['Credentials'];
}): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useCredentialsForm(saved);
  const submitCredentials = useSubmitCredentials();
  const isSubmitting =
    submitCredentials.isPending || submitCredentials.isSuccess;
  const draftStatus = useDraftAutosave(form.control, !isSubmitting);
  const hasUnsavedChanges =
    draftStatus === 'failed' || draftStatus === 'invalid';
  const [isUploading, setIsUploading] = useState(false);
  const [initialStep] = useState(() =>
    findStep(name => name !== 'photo_path' && saved[name] === undefined),
  );
  const [step, setStep] = useState(initialStep);
  // A step that was opened from the review returns to it.
  const [isEditingStep, setIsEditingStep] = useState(false);
  const stepIndex = STEPS.indexOf(step);
  const { errors: fieldErrors } = useFormState({ control: form.control });
  const [validatedStep, setValidatedStep] = useState<Step>();
  const hasFieldErrors =
    validatedStep === step &&
    fieldsByStep[step].some(name => fieldErrors[name]);

  const openStep = (nextStep: Step = step): void => {
    submitCredentials.reset();
    setIsEditingStep(false);
    setStep(nextStep);
  };
  const editStep = (editedStep: Step): void => {
    openStep(editedStep);
    setIsEditingStep(true);
  };
  // The back button and gesture go one step back, and leave from the first step.
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (!isSubmitting) {
      openStep(STEPS[stepIndex - 1]);
    }
  });

  const openNextStep = async (): Promise<void> => {
    setValidatedStep(step);
    if (await form.trigger(fieldsByStep[step], { shouldFocus: true })) {
      openStep(isEditingStep ? 'review' : STEPS[stepIndex + 1]);
    }
  };
  const openInvalidStep = (): void =>
    setStep(findStep(name => form.getFieldState(name).invalid));
  const submitForm = form.handleSubmit(
    request =>
      submitCredentials.mutate(request, {
        onError: error => {
          applyFieldErrors(error, form.setError);
          openInvalidStep();
        },
      }),
    errors => setStep(findStep(name => name in errors)),
  );

  const nextStepLabel = isEditingStep
    ? t('stepper.returnToReview')
    : t('common:actions.continue');
  const fieldProps = { form, saved, onUploadingChange: setIsUploading };
  return (
    <Screen
      // A new scroll view starts each step at its top.
      key={step}
      title={t('credentials')}
      subtitle={t(`stepper.draft.${draftStatus}`)}
      headerAction={
        <IconButton
          icon="close"
          color="text"
          label={t('stepper.finishLater')}
          isDisabled={hasUnsavedChanges || isUploading || isSubmitting}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      }
      offlineMessage={t('offline')}
      footer={
        <>
          {hasFieldErrors ? (
            <Notice tone="danger" message={t('invalidFields')} />
          ) : (
            <ErrorNotice error={submitCredentials.error} />
          )}
          {step === 'review' ? (
            <Button
              label={
                saved.status === 'rejected'
                  ? t('stepper.resubmit')
                  : t('stepper.submit')
              }
              isLoading={isSubmitting}
              isDisabled={!isOnline}
              onPress={() => void submitForm()}
            />
          ) : (
            <Button
              label={isUploading ? t('uploading') : nextStepLabel}
              isDisabled={isUploading}
              onPress={() => void openNextStep()}
            />
          )}
        </>
      }
    >
      <ProgressSteps
        labels={STEPS.map(name => t(`steps.${name}.label`))}
        currentIndex={stepIndex}
      />
      <View>
        <Text role="heading" variant="title">
          {t(`steps.${step}.title`)}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {t(`steps.${step}.message`)}
        </Text>
      </View>
      <RejectionNotice reason={saved.reject_reason} />
      {step === 'review' ? (
        <ReviewStep
          values={convertToDraft(form.getValues())}
          savedLicensePath={saved.license_image_path}
          onEdit={editStep}
        />
      ) : (
        <Card>
          {step === 'personal' && <NameFields form={form} />}
          {step === 'personal' && <PersonalFields {...fieldProps} />}
          {step === 'license' && <LicenseFields {...fieldProps} />}
          {step === 'practice' && <PracticeFields form={form} />}
        </Card>
      )}
      {stepIndex === 0 && (
        <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
      )}
    </Screen>
  );
}
