import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { getDayDifference } from '../../utils/time';
import {
  getAppointmentStage,
  needsRefundDestination,
} from './appointmentStage';

/** The props of a `Button`. */
interface NextAction {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Returns the one thing that the patient does next, or null while it is someone else's turn. */
export function useNextAction(
  appointment: Schemas['Appointment'],
  now: number,
): NextAction | null {
  const { t } = useTranslation('appointments');
  const { formatInlineDateTime, formatMoney, formatTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {
    id: appointmentId,
    doctor,
    join_opens_at: joinOpensAt,
    outcome_id: outcomeId,
  } = appointment;

  const openPayment = (): void =>
    navigation.navigate('Payment', { appointmentId });
  const joinAction: NextAction = {
    label: t('actions.join'),
    icon: 'videocam',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('PreCall', { appointmentId }),
  };

  switch (getAppointmentStage(appointment, now)) {
    case 'paymentDue':
      return {
        label: t('actions.pay', { fee: formatMoney(appointment.fee_egp) }),
        onPress: openPayment,
      };
    case 'paymentRejected':
      return { label: t('actions.resendReceipt'), onPress: openPayment };
    case 'doctorAbsent':
      // An open proposal has its own buttons.
      return appointment.can_reschedule && !appointment.reassignment
        ? {
            label: t('actions.chooseAnotherTime'),
            onPress: () => navigation.navigate('Reschedule', { appointmentId }),
          }
        : null;
    case 'confirmed':
      return {
        ...joinAction,
        isDisabled: true,
        label:
          getDayDifference(joinOpensAt, now) === 0
            ? t('actions.joinOpensAt', { time: formatTime(joinOpensAt) })
            : t('actions.joinOpensOn', {
                time: formatInlineDateTime(joinOpensAt, now),
              }),
      };
    case 'joinOpen':
    case 'doctorWaiting':
      return joinAction;
    case 'rejoinOpen':
      return { ...joinAction, label: t('actions.rejoin') };
    case 'outcomeReady':
      return outcomeId
        ? {
            label: t('actions.viewOutcome'),
            onPress: () => navigation.navigate('Outcome', { outcomeId }),
          }
        : null;
    case 'missed':
    case 'expired':
    case 'cancelled':
      // A refund that waits for an account comes first, and its card has the button.
      return doctor.is_verified && !needsRefundDestination(appointment)
        ? {
            label: t('actions.bookAgain'),
            onPress: () =>
              navigation.navigate('DoctorDetail', { doctorId: doctor.id }),
          }
        : null;
    case 'inReview':
    case 'joinClosed':
    case 'awaitingOutcome':
      return null;
  }
}
