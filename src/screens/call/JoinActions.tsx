import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { getJoinState } from '../../utils/appointment';
import type { MediaPermissions } from './useMediaPermissions';

interface JoinActionsProps {
  appointment: Schemas['Appointment'];
  permissions: MediaPermissions | null;
  onJoin: (isAudioOnly: boolean) => void;
}

/** The ways to join, or one disabled button that says why there is none. */
export function JoinActions({
  appointment,
  permissions,
  onJoin,
}: JoinActionsProps): ReactElement {
  const { t } = useTranslation('call');
  const { formatInlineDateTime } = useFormatters();
  const now = useServerNow();
  const isDisabled = !useIsOnline() || permissions === null;

  const findObstacle = (): string | null => {
    const joinState = getJoinState(appointment, now);
    if (joinState === 'not_open') {
      return t('preCall.opensAt', {
        time: formatInlineDateTime(appointment.join_opens_at, now),
      });
    }
    if (joinState !== 'open') {
      return t(`preCall.${joinState}`);
    }
    return permissions && permissions.microphone !== 'granted'
      ? t('preCall.needsMicrophone')
      : null;
  };
  const obstacle = findObstacle();
  if (obstacle) {
    return <Button isDisabled label={obstacle} onPress={() => onJoin(false)} />;
  }

  const hasVideo = permissions === null || permissions.camera === 'granted';
  return (
    <>
      {hasVideo && (
        <Button
          icon="videocam"
          label={t('preCall.join')}
          isDisabled={isDisabled}
          onPress={() => onJoin(false)}
        />
      )}
      <Button
        label={t('preCall.joinAudioOnly')}
        variant={hasVideo ? 'text' : 'primary'}
        size={hasVideo ? 'compact' : 'regular'}
        isDisabled={isDisabled}
        onPress={() => onJoin(true)}
      />
    </>
  );
}
