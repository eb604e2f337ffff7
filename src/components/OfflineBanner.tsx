import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../contexts/ApiContext';
import { Notice } from './Notice';

/** Shows while the device is offline. `message` can name the action that is unavailable. */
export function OfflineBanner({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? t('offline.banner')}
    />
  );
}
