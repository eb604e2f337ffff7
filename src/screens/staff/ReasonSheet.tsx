import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { TextField } from '../../components/form/TextField';
import type { staff } from '../../i18n/en/staff';
import type { StaffMutation } from '../../services/api/staff';
import type { Schemas } from '../../services/api/types';
import { MAX_REASON_LENGTH, reasonSchema } from './reasonSchema';

export type ReasonPreset = keyof typeof staff.reason.presets;

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence of the decision. */
  message: string;
  confirmLabel: string;
  presets: readonly ReasonPreset[];
  mutation: StaffMutation<Schemas['ReasonRequest']>;
  onSaved: () => void;
  onClose: () => void;
}

const formSchema = v.object({ reason: reasonSchema });

/** Asks for the reason of a refusal and sends it. Closing the sheet keeps what was typed. */
export function ReasonSheet({
  presets,
  mutation,
  onSaved,
  onClose,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });

  // The reader's language is unknown to staff, so a preset carries both.
  const options = presets.map(preset => ({
    label: t(`reason.presets.${preset}.label`),
    value: ['ar', 'en']
      .map(lng => t(`reason.presets.${preset}.text`, { lng }))
      .join('\n'),
  }));

  const selectedPreset = options.find(({ value }) =>
    reason.includes(value),
  )?.value;
  // A preset replaces only the previous preset, and keeps what was typed.
  const applyPreset = (text: string): void =>
    setValue(
      'reason',
      selectedPreset
        ? reason.replace(selectedPreset, text)
        : `${text}\n${reason}`.trim(),
      { shouldValidate: true },
    );

  const submitForm = handleSubmit(values =>
    mutation.mutate(values, {
      onSuccess: () => {
        onClose();
        onSaved();
      },
      onError: error => applyFieldErrors(error, setError),
    }),
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => void submitForm()}
      onClose={onClose}
    >
      <ChipGroup
        label={t('reason.presetsLabel')}
        options={options}
        selectedValues={selectedPreset ? [selectedPreset] : []}
        onPress={applyPreset}
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
        characterLimit={MAX_REASON_LENGTH}
        style={styles.reason}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the field's error on a small phone.
  reason: { minHeight: 88 },
});
