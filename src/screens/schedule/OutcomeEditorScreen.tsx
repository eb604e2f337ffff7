import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../contexts/ApiContext';
import type { ScreenProps } from '../../routes/types';
import { useVisitOutcomes } from '../../services/api/outcomes';
import { OutcomeForm } from './OutcomeForm';
import { getOutcomeValues } from './outcomeSchema';
import { useUnsentDraft } from './useOutcomeAutosave';

export function OutcomeEditorScreen({
  navigation,
  route,
}: ScreenProps<'OutcomeEditor'>): ReactElement {
  const { t } = useTranslation('schedule');
  const target = route.params;
  const outcomesQuery = useVisitOutcomes(target.appointmentId);
  const unsentDraft = useUnsentDraft(target).data;
  // The form keeps its first values, and a cached draft may be older than the server's.
  const [wasOnlineAtMount] = useState(useIsOnline());
  const isDraftKnown =
    unsentDraft !== undefined &&
    (outcomesQuery.isFetchedAfterMount || !wasOnlineAtMount);
  const title = target.correctsOutcomeId
    ? t('editor.correctionTitle')
    : t('editor.title');

  return (
    <QueryScreen
      title={title}
      query={
        isDraftKnown ? outcomesQuery : { ...outcomesQuery, data: undefined }
      }
    >
      {({ draft, signed }) => {
        if (signed && signed.id !== target.correctsOutcomeId) {
          return (
            <Screen title={title}>
              <EmptyState
                illustration="privacy"
                title={t('editor.lockedTitle')}
                message={t('editor.lockedMessage')}
                action={{
                  label: t('visit.writeCorrection'),
                  onPress: () =>
                    navigation.setParams({ correctsOutcomeId: signed.id }),
                }}
              />
            </Screen>
          );
        }
        const baselineValues = getOutcomeValues(draft ?? signed);
        return (
          <OutcomeForm
            title={title}
            target={target}
            draftId={draft?.id}
            canReadSignedOutcome={signed !== undefined}
            baselineValues={baselineValues}
            initialValues={unsentDraft ?? baselineValues}
          />
        );
      }}
    </QueryScreen>
  );
}
