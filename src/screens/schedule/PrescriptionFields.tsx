import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';
import { OUTCOME_LIMITS, type OutcomeValues } from './outcomeSchema';

export function PrescriptionFields({
  control,
}: {
  control: Control<OutcomeValues>;
}): ReactElement {
  const { t } = useTranslation(['schedule', 'record']);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'prescriptions',
  });

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <View style={styles.header}>
            <Icon name="medkit-outline" size={18} />
            <Text
              role="heading"
              variant="label"
              color="primary"
              style={styles.title}
            >
              {t('editor.medicineNumber', { position: index + 1 })}
            </Text>
            <IconButton
              icon="trash-outline"
              color="danger"
              iconSize={20}
              label={t('editor.removeMedicine', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <TextField
            control={control}
            name={`prescriptions.${index}.drug`}
            label={t('editor.drug')}
            autoCorrect={false}
          />
          <TextField
            control={control}
            name={`prescriptions.${index}.dose`}
            label={t('record:outcome.dose')}
            placeholder={t('editor.dosePlaceholder')}
            autoCorrect={false}
          />
          <TextField
            control={control}
            name={`prescriptions.${index}.duration`}
            label={t('record:outcome.duration')}
            placeholder={t('editor.durationPlaceholder')}
          />
        </Card>
      ))}
      {fields.length < OUTCOME_LIMITS.prescriptionCount && (
        <Button
          variant="outline"
          size="compact"
          icon="add"
          label={t('editor.addMedicine')}
          onPress={() => append({ drug: '', dose: '', duration: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    marginEnd: -spacing.sm,
  },
  title: { flex: 1 },
});
