import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { toEpochMs } from '../../utils/time';

interface LeaveGuardProps {
  rejoinDeadline: string;
  onLeave: () => void;
}

/** Asks before the back button ends a call. */
export function LeaveGuard({
  rejoinDeadline,
  onLeave,
}: LeaveGuardProps): ReactElement {
  const { t } = useTranslation('call');
  const { formatTime } = useFormatters();
  const [isAsking, setIsAsking] = useState(false);
  const canRejoin = useServerNow() < toEpochMs(rejoinDeadline);

  usePreventRemove(true, () => setIsAsking(true));

  return (
    <ConfirmSheet
      isDestructive
      isVisible={isAsking}
      title={t('leave.title')}
      message={
        canRejoin
          ? t('leave.message', { time: formatTime(rejoinDeadline) })
          : t('leave.finalMessage')
      }
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.stay')}
      onConfirm={onLeave}
      onClose={() => setIsAsking(false)}
    />
  );
}
