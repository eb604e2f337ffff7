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
import { useOutcome, useSignOutcome } from '../../services/api/outcomes';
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
  const isOnline = useIsOnline();
  const query = useOutcome(route.params.outcomeId);
  const signOutcome = useSignOutcome();
  const [isConfirming, setIsConfirming] = useState(false);
  const returnToVisit = (): void => navigation.pop(EDITING_SCREEN_COUNT);

  function confirmSigning(): void {
    signOutcome.mutate(route.params.outcomeId, {
      onSuccess: () => {
        haptics.triggerFeedback('success');
        showToast(t('preview.signed'));
        returnToVisit();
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
                onPress={() => setIsConfirming(true)}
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
            <Notice icon="eye-outline" message={t('preview.notice')} />
          )}
          <OutcomeDocument outcome={outcome} />
          <ConfirmSheet
            isVisible={isConfirming && outcome.status === 'draft'}
            title={t('preview.confirmTitle')}
            message={t('preview.confirmMessage')}
            confirmLabel={t('preview.confirm')}
            isLoading={signOutcome.isPending}
            error={signOutcome.error}
            onConfirm={confirmSigning}
            onClose={() => setIsConfirming(false)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
