import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import type { Step } from './credentialsSteps';
import {
  LicenseRows,
  NameRows,
  PracticeRows,
  SexRow,
} from './CredentialsSummary';
import { LicenseImage } from './LicenseImage';

interface ReviewStepProps {
  values: Schemas['CredentialsDraft'];
  /** The only license image that the server can show yet. */
  savedLicensePath?: string;
  onEdit: (step: Step) => void;
}

export function ReviewStep({
  values,
  savedLicensePath,
  onEdit,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const user = useCurrentUser();
  return (
    <>
      <StepSummary step="personal" onEdit={onEdit}>
        <NameRows values={values} />
        <SexRow values={values} />
      </StepSummary>
      <StepSummary step="license" onEdit={onEdit}>
        <LicenseRows values={values} />
        {values.license_image_path === savedLicensePath ? (
          <LicenseImage doctorId={user.id} uploadPath={savedLicensePath} />
        ) : (
          <InfoRow label={t('fields.license')} value={t('fields.imageAdded')} />
        )}
      </StepSummary>
      <StepSummary step="practice" onEdit={onEdit}>
        <PracticeRows values={values} />
      </StepSummary>
    </>
  );
}

interface StepSummaryProps extends Pick<ReviewStepProps, 'onEdit'> {
  step: Step;
  children: ReactNode;
}

function StepSummary({
  step,
  onEdit,
  children,
}: StepSummaryProps): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const stepName = t(`steps.${step}.label`);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {stepName}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={t('common:actions.edit')}
          accessibilityLabel={t('stepper.editStep', { step: stepName })}
          onPress={() => onEdit(step)}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.md,
  },
  title: { flex: 1 },
});
