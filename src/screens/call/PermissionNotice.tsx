import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { isDenied, type MediaPermissions } from './useMediaPermissions';

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({
  statuses,
}: {
  statuses: MediaPermissions | null;
}): ReactElement | null {
  const { t } = useTranslation('call');
  const { permissions } = useServices();
  const subject = findDeniedSubject(statuses);
  return (
    subject && (
      <Notice
        tone="warning"
        icon={subject === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
        title={t(`permission.${subject}Title`)}
        message={t(`permission.${subject}Message`)}
        action={{
          label: t('permission.openSettings'),
          onPress: () => void permissions.openSettings(),
        }}
      />
    )
  );
}

function findDeniedSubject(
  statuses: MediaPermissions | null,
): 'camera' | 'microphone' | 'both' | null {
  if (isDenied(statuses?.microphone)) {
    return isDenied(statuses?.camera) ? 'both' : 'microphone';
  }
  return isDenied(statuses?.camera) ? 'camera' : null;
}
