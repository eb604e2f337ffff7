import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { SkeletonCards } from '../../components/Skeleton';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { isAccessError } from '../../services/api/apiError';
import { useSharedRecord } from '../../services/api/outcomes';
import type { Schemas } from '../../services/api/types';
import { OutcomeCard } from '../record/OutcomeCard';

interface Props {
  appointment: Schemas['Appointment'];
}

/** The outcomes of the patient's other visits, while the patient shares them. */
export function SharedRecord({ appointment }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <>
      <SectionHeader title={t('healthRecord')} />
      <SharedOutcomes appointment={appointment} />
    </>
  );
}

function SharedOutcomes({ appointment }: Props): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const getErrorMessage = useErrorMessage();
  const query = useSharedRecord(appointment.patient_id);
  const outcomes = query.data?.filter(
    outcome => outcome.appointment_id !== appointment.id,
  );

  if (isAccessError(query.error)) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        title={t('visit.recordNotShared')}
        message={t('visit.recordNotSharedMessage')}
      />
    );
  }
  if (outcomes === undefined) {
    return query.isError ? (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error)}
        action={{
          label: t('common:actions.retry'),
          onPress: () => void query.refetch(),
        }}
      />
    ) : (
      <SkeletonCards cardCount={1} />
    );
  }
  return (
    <>
      {outcomes.length === 0 && (
        <Notice
          tone="primary"
          icon="document-text-outline"
          message={t('visit.recordEmpty')}
        />
      )}
      {outcomes.map(outcome => (
        <OutcomeCard key={outcome.id} outcome={outcome} />
      ))}
      <ShowMoreButton label={t('visit.showMore')} query={query} />
    </>
  );
}
