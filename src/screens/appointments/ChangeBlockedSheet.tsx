import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';

interface ChangeBlockedSheetProps {
  appointment: Schemas['Appointment'];
  now: number;
  onClose: () => void;
}

/** Explains the 12-hour rule. It is open while mounted. */
export function ChangeBlockedSheet({
  appointment,
  now,
  onClose,
}: ChangeBlockedSheetProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatInlineDateTime } = useFormatters();
  return (
    <BottomSheet
      isVisible
      title={t('changeBlocked.title')}
      onClose={onClose}
      footer={<Button label={t('changeBlocked.dismiss')} onPress={onClose} />}
    >
      <Text color="textMuted">
        {t('changeBlocked.message', {
          deadline: formatInlineDateTime(appointment.change_deadline_at, now),
        })}
      </Text>
      {appointment.status === 'pending_payment' && (
        <Text color="textMuted">{t('changeBlocked.unpaid')}</Text>
      )}
    </BottomSheet>
  );
}
