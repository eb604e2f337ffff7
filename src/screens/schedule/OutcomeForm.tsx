import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import { useAppointment } from '../../services/api/appointments';
import { useDiscardOutcomeDraft } from '../../services/api/outcomes';
import {
  getOutcomeValues,
  OUTCOME_LIMITS,
  signableOutcomeSchema,
  type OutcomeValues,
} from './outcomeSchema';
import { PrescriptionFields } from './PrescriptionFields';
import { useOutcomeAutosave, type DraftTarget } from './useOutcomeAutosave';

interface Props {
  title: string;
  target: DraftTarget;
  /** Absent until the server has a draft. */
  draftId?: string;
  /** False when the patient has revoked access, so a correction cannot start from the signed text. */
  canReadSignedOutcome: boolean;
  baselineValues: OutcomeValues;
  initialValues: OutcomeValues;
}

export function OutcomeForm({
  title,
  target,
  draftId,
  canReadSignedOutcome,
  baselineValues,
  initialValues,
}: Props): ReactElement {
  const { t } = useTranslation(['schedule', 'record']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const patientName = useAppointment(target.appointmentId).data?.patient
    .full_name;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(signableOutcomeSchema),
    defaultValues: initialValues,
  });
  const values = useWatch({ control, compute: getOutcomeValues });
  const autosave = useOutcomeAutosave({
    target,
    values,
    baselineValues,
    isPaused: isDiscarding,
  });
  const runWhenFocused = useRunWhenFocused();
  const saveForPreview = useMutation({ mutationFn: autosave.saveNow });
  const discardDraft = useDiscardOutcomeDraft(target.appointmentId);
  const saveStatus =
    autosave.status === 'saved' && draftId === undefined
      ? 'empty'
      : autosave.status;

  const openPreview = handleSubmit(() => {
    Keyboard.dismiss();
    saveForPreview.mutate(undefined, {
      onSuccess: draft =>
        navigation.navigate('OutcomePreview', { outcomeId: draft.id }),
    });
  });

  function confirmDiscard(): void {
    if (draftId !== undefined) {
      discardDraft.mutate(draftId, {
        onSuccess: () =>
          void autosave
            .deleteUnsentDraft()
            .finally(() => runWhenFocused(navigation.goBack)),
      });
    }
  }

  return (
    <Screen
      title={title}
      subtitle={patientName}
      offlineMessage={t('editor.offline')}
      footer={
        <>
          <ErrorNotice error={saveForPreview.error} />
          <Text
            variant="caption"
            color={saveStatus === 'local' ? 'warning' : 'textMuted'}
            align="center"
          >
            {t(`editor.saveStatus.${saveStatus}`)}
          </Text>
          <Button
            label={t('editor.preview')}
            isDisabled={!isOnline}
            isLoading={saveForPreview.isPending}
            onPress={() => void openPreview()}
          />
        </>
      }
    >
      {target.correctsOutcomeId !== undefined && (
        <Notice message={t('editor.correctionNotice')} />
      )}
      {target.correctsOutcomeId !== undefined && !canReadSignedOutcome && (
        <Notice tone="warning" message={t('editor.originalNotShared')} />
      )}
      <Card>
        <TextField
          multiline
          control={control}
          name="diagnosis"
          label={t('record:outcome.diagnosis')}
          characterLimit={OUTCOME_LIMITS.diagnosis}
        />
      </Card>
      <PrescriptionFields control={control} />
      <Card>
        <TextField
          multiline
          isOptional
          control={control}
          name="advice"
          label={t('record:outcome.advice')}
          characterLimit={OUTCOME_LIMITS.advice}
        />
        <TextField
          multiline
          isOptional
          control={control}
          name="follow_up"
          label={t('record:outcome.followUp')}
          characterLimit={OUTCOME_LIMITS.followUp}
        />
      </Card>
      {draftId !== undefined && (
        <Button
          variant="dangerText"
          label={t('editor.discard')}
          isDisabled={!isOnline}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isDiscarding}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('editor.discardConfirm')}
        isLoading={discardDraft.isPending}
        error={discardDraft.error}
        onConfirm={confirmDiscard}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
