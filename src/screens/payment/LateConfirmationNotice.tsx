import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { MINUTE_MS } from '../../utils/time';
import { canConfirmBefore } from './paymentState';

interface LateConfirmationNoticeProps {
  instructions: Schemas['PaymentInstructions'] | undefined;
  startsAt: string;
  slots: Schemas['Slot'][] | undefined;
  onSwitch: (startsAt: string) => void;
}

/** Warns when the team is away until the visit has started, and offers the first slot after their return. */
export function LateConfirmationNotice({
  instructions,
  startsAt,
  slots,
  onSwitch,
}: LateConfirmationNoticeProps): ReactElement | null {
  const { t } = useTranslation('payment');
  const { formatInlineDateTime } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  if (!instructions || canConfirmBefore(instructions, startsAt)) {
    return null;
  }

  const laterSlot = slots?.find(slot =>
    canConfirmBefore(instructions, slot.starts_at),
  );
  return (
    <Notice
      tone="warning"
      icon="moon-outline"
      title={t('lateConfirmation.title')}
      message={t('lateConfirmation.message', {
        time: formatInlineDateTime(instructions.next_confirmation_at, now),
      })}
      action={
        laterSlot && {
          label: t('lateConfirmation.switch', {
            time: formatInlineDateTime(laterSlot.starts_at, now),
          }),
          onPress: () => onSwitch(laterSlot.starts_at),
        }
      }
    />
  );
}
