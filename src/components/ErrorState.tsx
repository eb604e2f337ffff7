import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../contexts/ApiContext';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded. `error` is null when the request waits for a connection. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const action = { label: t('actions.retry'), onPress: onRetry };

  if (!isOnline || !error) {
    return (
      <EmptyState
        illustration="offline"
        title={t('offline.title')}
        message={t('offline.action')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
