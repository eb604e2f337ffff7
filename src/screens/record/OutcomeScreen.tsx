import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useOutcome } from '../../services/api/outcomes';
import type { Schemas } from '../../services/api/types';
import { OutcomeDocument } from './OutcomeDocument';
import { formatOutcomeText } from './outcomeText';

type Outcome = Schemas['Outcome'];

/** A signed outcome, for its patient and for the doctors on their care team. */
export function OutcomeScreen({
  navigation,
  route,
}: ScreenProps<'Outcome'>): ReactElement {
  const { t } = useTranslation('record');
  const user = useCurrentUser();
  const query = useOutcome(route.params.outcomeId);

  return (
    <QueryScreen title={t('outcome.title')} query={query}>
      {outcome => {
        const isOwnRecord = outcome.patient_id === user.id;
        return (
          <Screen
            title={t('outcome.title')}
            onRefresh={query.refetch}
            headerAction={isOwnRecord && <ShareButton outcome={outcome} />}
            footer={
              isOwnRecord && (
                <Button
                  label={t('outcome.bookFollowUp')}
                  onPress={() =>
                    navigation.navigate('DoctorDetail', {
                      doctorId: outcome.doctor.id,
                    })
                  }
                />
              )
            }
          >
            <VersionNotice outcome={outcome} />
            <OutcomeDocument outcome={outcome} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function ShareButton({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('record');
  const formatters = useFormatters();
  const { sharing } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function shareOutcome(): void {
    sharing
      .shareText(formatOutcomeText(outcome, t, formatters))
      .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('outcome.share')}
      onPress={shareOutcome}
    />
  );
}

/** Links an outcome to the correction that replaced it, or to the one that it corrects. */
function VersionNotice({ outcome }: { outcome: Outcome }): ReactElement | null {
  const { t } = useTranslation('record');
  const navigation = useNavigation<ScreenProps<'Outcome'>['navigation']>();
  const {
    superseded_by_outcome_id: correctionId,
    corrects_outcome_id: originalId,
  } = outcome;

  if (correctionId !== undefined) {
    return (
      <Notice
        tone="warning"
        title={t('outcome.superseded')}
        message={t('outcome.supersededNotice', { context: outcome.doctor.sex })}
        action={{
          label: t('outcome.openCorrection'),
          onPress: () =>
            navigation.replace('Outcome', { outcomeId: correctionId }),
        }}
      />
    );
  }
  if (originalId !== undefined) {
    return (
      <Notice
        message={t('outcome.correctionNotice')}
        action={{
          label: t('outcome.openOriginal'),
          onPress: () => navigation.push('Outcome', { outcomeId: originalId }),
        }}
      />
    );
  }
  return null;
}
