import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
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
  const title = target.correctsOutcomeId
    ? t('editor.correctionTitle')
    : t('editor.title');

  return (
    <QueryScreen
      title={title}
      query={
        unsentDraft === undefined
          ? { ...outcomesQuery, data: undefined }
          : outcomesQuery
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
            baselineValues={baselineValues}
            initialValues={unsentDraft ?? baselineValues}
          />
        );
      }}
    </QueryScreen>
  );
}
