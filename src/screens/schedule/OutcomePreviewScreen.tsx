import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../routes/types';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import { useOutcomePreview, useSignOutcome } from '../../services/api/outcomes';
import type { Schemas } from '../../services/api/types';
import { OutcomeDocument } from '../record/OutcomeDocument';

/** This screen and the editor under it. */
const EDITING_SCREEN_COUNT = 2;

export function OutcomePreviewScreen({
  navigation,
  route,
}: ScreenProps<'OutcomePreview'>): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { haptics } = useServices();
  const showToast = useToast();
  const runWhenFocused = useRunWhenFocused();
  const isOnline = useIsOnline();
  const query = useOutcomePreview(route.params.outcomeId);
  const signOutcome = useSignOutcome();
  // The sheet confirms one version, and closes when a refetch brings another.
  const [confirmingUpdatedAt, setConfirmingUpdatedAt] = useState<string | null>(
    null,
  );
  const returnToVisit = (): void => navigation.pop(EDITING_SCREEN_COUNT);

  function openConfirmation(draft: Schemas['Outcome']): void {
    signOutcome.reset();
    setConfirmingUpdatedAt(draft.updated_at);
  }

  function confirmSigning(draft: Schemas['Outcome']): void {
    signOutcome.mutate(draft, {
      onSuccess: () => {
        haptics.triggerFeedback('success');
        showToast(t('preview.signed'));
        runWhenFocused(returnToVisit);
      },
    });
  }

  // The outcome is already signed here when the reply to an earlier attempt was lost.
  return (
    <QueryScreen title={t('preview.title')} query={query}>
      {outcome => (
        <Screen
          title={t('preview.title')}
          offlineMessage={t('common:offline.action')}
          footer={
            outcome.status === 'draft' ? (
              <Button
                icon="lock-closed"
                label={t('preview.sign')}
                isDisabled={!isOnline}
                onPress={() => openConfirmation(outcome)}
              />
            ) : (
              <Button
                label={t('common:actions.done')}
                onPress={returnToVisit}
              />
            )
          }
        >
          {outcome.status === 'draft' && (
            <DraftNotice
              draft={outcome}
              hasChanged={
                confirmingUpdatedAt !== null &&
                confirmingUpdatedAt !== outcome.updated_at
              }
            />
          )}
          <OutcomeDocument outcome={outcome} />
          <ConfirmSheet
            isVisible={confirmingUpdatedAt === outcome.updated_at}
            title={t('preview.confirmTitle')}
            message={t('preview.confirmMessage')}
            confirmLabel={t('preview.confirm')}
            isLoading={signOutcome.isPending}
            error={signOutcome.error}
            onConfirm={() => confirmSigning(outcome)}
            onClose={() => setConfirmingUpdatedAt(null)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function DraftNotice({
  draft,
  hasChanged,
}: {
  draft: Schemas['Outcome'];
  hasChanged: boolean;
}): ReactElement {
  const { t } = useTranslation('schedule');
  if (hasChanged) {
    return <Notice tone="warning" message={t('preview.changed')} />;
  }
  return (
    <Notice
      icon="eye-outline"
      message={
        draft.corrects_outcome_id === undefined
          ? t('preview.notice')
          : t('preview.correctionNotice')
      }
    />
  );
}
