import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useSession } from '../../contexts/SessionContext';
import { useOnForeground } from '../../contexts/useOnForeground';
import { StandaloneScreen } from '../../routes/StandaloneScreen';

/** Shows while secure storage cannot be read. Only the user decides to give the session up. */
export function SessionUnreadableScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSession();
  const restoreSession = (): void => void session.restore();

  useOnForeground(restoreSession);

  return (
    <StandaloneScreen>
      <EmptyState
        illustration="privacy"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
        action={{ label: t('common:actions.retry'), onPress: restoreSession }}
      />
      <Button
        variant="text"
        label={t('unreadable.signInAgain')}
        onPress={() => void session.signOut()}
      />
    </StandaloneScreen>
  );
}
