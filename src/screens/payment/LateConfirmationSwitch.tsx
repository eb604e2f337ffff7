import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import {
  useCancelAppointment,
  useRescheduleAppointment,
} from '../../services/api/appointments';
import { useSlots } from '../../services/api/doctors';
import type { Schemas } from '../../services/api/types';
import { hasChangeDeadlinePassed } from '../../utils/appointment';
import { LateConfirmationNotice } from './LateConfirmationNotice';

interface LateConfirmationSwitchProps {
  appointment: Schemas['Appointment'];
  instructions: Schemas['PaymentInstructions'];
  now: number;
}

/** Moves a hold that cannot be confirmed in time. Past the change deadline, it releases the hold and books anew. */
export function LateConfirmationSwitch({
  appointment,
  instructions,
  now,
}: LateConfirmationSwitchProps): ReactElement {
  const { t } = useTranslation('payment');
  const { formatInlineDateTime } = useFormatters();
  const navigation = useNavigation();
  const { data: slots } = useSlots(appointment.doctor_id);
  const reschedule = useRescheduleAppointment(appointment.id);
  const release = useCancelAppointment(appointment.id);
  const runWhenFocused = useRunWhenFocused();
  const [laterStartsAt, setLaterStartsAt] = useState<string | null>(null);
  const needsNewBooking = hasChangeDeadlinePassed(appointment, now);

  const openNewBooking = (startsAt: string): void =>
    navigation.dispatch(
      StackActions.replace('ConfirmBooking', {
        doctorId: appointment.doctor_id,
        startsAt,
      }),
    );

  const switchSlot = (startsAt: string): void => {
    if (!needsNewBooking) {
      reschedule.mutate(
        { starts_at: startsAt },
        { onSuccess: () => setLaterStartsAt(null) },
      );
      return;
    }
    // The released hold unmounts this component, which would drop a callback passed to `mutate`.
    release.mutateAsync().then(
      () => runWhenFocused(() => openNewBooking(startsAt)),
      () => undefined,
    );
  };

  const mutation = needsNewBooking ? release : reschedule;
  return (
    <>
      <LateConfirmationNotice
        instructions={instructions}
        startsAt={appointment.starts_at}
        slots={slots}
        onSwitch={setLaterStartsAt}
      />
      {laterStartsAt !== null && (
        <ConfirmSheet
          isVisible
          title={t('lateConfirmation.switchTitle', {
            time: formatInlineDateTime(laterStartsAt, now),
          })}
          message={t(
            needsNewBooking
              ? 'lateConfirmation.rebookMessage'
              : 'lateConfirmation.moveMessage',
          )}
          confirmLabel={t('lateConfirmation.confirm')}
          isLoading={mutation.isPending}
          error={mutation.error}
          onConfirm={() => switchSlot(laterStartsAt)}
          onClose={() => {
            mutation.reset();
            setLaterStartsAt(null);
          }}
        />
      )}
    </>
  );
}
