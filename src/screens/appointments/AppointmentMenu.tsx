import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { hasChangeDeadlinePassed } from '../../utils/appointment';
import { getPaymentResult, isSlotReleased } from '../payment/paymentState';
import { isAwaitingVisit } from './appointmentStage';
import { CancelSheet } from './CancelSheet';
import { ChangeBlockedSheet } from './ChangeBlockedSheet';

interface AppointmentMenuProps {
  appointment: Schemas['Appointment'];
  now: number;
}

/** The appointment's secondary actions. */
export function AppointmentMenu({
  appointment,
  now,
}: AppointmentMenuProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatInlineDateTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'changeBlocked' | null>(
    null,
  );

  const { id: appointmentId, doctor, status } = appointment;
  const isReleased = isSlotReleased(appointment, now);
  const isChangeable = isAwaitingVisit(appointment, now);
  const isLate = hasChangeDeadlinePassed(appointment, now);
  const canMessage = !isReleased && doctor.is_verified;
  // The primary action leads to Payment only while a transfer is due.
  const canSendLateReceipt =
    (isReleased || appointment.is_doctor_absent) &&
    getPaymentResult(appointment) === null;
  const deadlineText = isLate
    ? undefined
    : t('menu.until', {
        deadline: formatInlineDateTime(appointment.change_deadline_at, now),
      });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {(canMessage || canSendLateReceipt || isChangeable) && (
        <Card>
          {canMessage && (
            <MenuRow
              icon="chatbubbles-outline"
              label={t('menu.message', { context: doctor.sex })}
              onPress={() =>
                navigation.navigate('Thread', { participantId: doctor.id })
              }
            />
          )}
          {canSendLateReceipt && (
            <MenuRow
              icon="receipt-outline"
              label={t('menu.lateReceipt')}
              description={t(
                isReleased ? 'menu.lateReceiptHint' : 'menu.absentReceiptHint',
              )}
              onPress={() => navigation.navigate('Payment', { appointmentId })}
            />
          )}
          {isChangeable && (
            <MenuRow
              icon="wifi-outline"
              label={t('menu.checkConnection')}
              onPress={() => navigation.navigate('PreCall')}
            />
          )}
          {isChangeable && appointment.can_reschedule && (
            <MenuRow
              icon="calendar-outline"
              label={t('menu.reschedule')}
              description={deadlineText}
              isDisabled={!isOnline}
              onPress={() =>
                isLate
                  ? setOpenSheet('changeBlocked')
                  : navigation.navigate('Reschedule', { appointmentId })
              }
            />
          )}
          {isChangeable && (
            <MenuRow
              icon="close-circle-outline"
              tone="danger"
              label={t('menu.cancel')}
              isDisabled={!isOnline}
              // An unpaid hold can be released at any time.
              onPress={() =>
                setOpenSheet(
                  isLate && status !== 'pending_payment'
                    ? 'changeBlocked'
                    : 'cancel',
                )
              }
            />
          )}
        </Card>
      )}
      {openSheet === 'cancel' && (
        <CancelSheet appointment={appointment} onClose={closeSheet} />
      )}
      {openSheet === 'changeBlocked' && (
        <ChangeBlockedSheet
          appointment={appointment}
          now={now}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
