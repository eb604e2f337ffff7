import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { isConnectionError } from '../services/api/apiError';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = { label: t('actions.retry'), onPress: onRetry };

  if (isConnectionError(error)) {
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
