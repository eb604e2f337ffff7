import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useVisitOutcomes } from '../../services/api/outcomes';
import type { Schemas } from '../../services/api/types';
import { OutcomeCard } from '../record/OutcomeCard';
import { needsOutcome } from './visitRules';

/** The visit's signed outcome and the way to write one, unless that is already the main action. */
export function VisitOutcome({
  appointment,
}: {
  appointment: Schemas['Appointment'];
}): ReactElement | null {
  const { t } = useTranslation('schedule');
  const signedOutcome = useVisitOutcomes(appointment.id).data?.signed;

  if (needsOutcome(appointment)) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('visit.outcome')} />
      {signedOutcome && <OutcomeCard outcome={signedOutcome} />}
      {!signedOutcome && appointment.outcome_id !== undefined && (
        <Notice
          tone="success"
          icon="lock-closed"
          message={t('visit.outcomeSigned')}
        />
      )}
      <WriteOutcomeButton
        appointmentId={appointment.id}
        correctsOutcomeId={appointment.outcome_id}
        variant="outline"
      />
    </>
  );
}

interface WriteOutcomeButtonProps {
  appointmentId: string;
  correctsOutcomeId?: string;
  variant?: ButtonVariant;
}

export function WriteOutcomeButton({
  appointmentId,
  correctsOutcomeId,
  variant,
}: WriteOutcomeButtonProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const hasDraft = useVisitOutcomes(appointmentId).data?.draft !== undefined;
  const firstLabel = correctsOutcomeId
    ? t('visit.writeCorrection')
    : t('visit.writeOutcome');

  return (
    <Button
      variant={variant}
      icon="create-outline"
      label={hasDraft ? t('visit.continueDraft') : firstLabel}
      onPress={() =>
        navigation.navigate('OutcomeEditor', {
          appointmentId,
          correctsOutcomeId,
        })
      }
    />
  );
}
