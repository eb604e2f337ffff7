import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { BookingProgress } from '../payment/BookingProgress';
import { ConfirmationHours } from '../payment/ConfirmationHours';
import { getAppointmentStage, type AppointmentStage } from './appointmentStage';

type Appointment = Schemas['Appointment'];

interface StageStyle {
  icon: IconName;
  tone: Tone;
  /** The deadline that the stage's message names. */
  deadline?:
    | 'hold_expires_at'
    | 'join_opens_at'
    | 'join_closes_at'
    | 'change_deadline_at';
}

const stageStyles: Record<AppointmentStage, StageStyle> = {
  paymentDue: {
    icon: 'hourglass-outline',
    tone: 'warning',
    deadline: 'hold_expires_at',
  },
  paymentRejected: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    deadline: 'hold_expires_at',
  },
  inReview: { icon: 'receipt-outline', tone: 'info' },
  doctorAbsent: {
    icon: 'warning-outline',
    tone: 'warning',
    deadline: 'change_deadline_at',
  },
  confirmed: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    deadline: 'join_opens_at',
  },
  joinOpen: {
    icon: 'videocam-outline',
    tone: 'success',
    deadline: 'join_closes_at',
  },
  doctorWaiting: {
    icon: 'videocam-outline',
    tone: 'success',
    deadline: 'join_closes_at',
  },
  rejoinOpen: {
    icon: 'videocam-outline',
    tone: 'success',
    deadline: 'join_closes_at',
  },
  joinClosed: { icon: 'time-outline', tone: 'neutral' },
  awaitingOutcome: { icon: 'checkmark-done-outline', tone: 'primary' },
  outcomeReady: { icon: 'document-text-outline', tone: 'primary' },
  missed: { icon: 'videocam-off-outline', tone: 'danger' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

/** Says what happened, what comes next and by when. */
export function StageCard({
  appointment,
  instructions,
  now,
}: {
  appointment: Appointment;
  instructions: Schemas['PaymentInstructions'] | undefined;
  now: number;
}): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDoctorName, formatInlineDateTime, formatMoney } =
    useFormatters();
  const stage = getAppointmentStage(appointment, now);
  const { icon, tone, deadline } = stageStyles[stage];
  const deadlineAt = deadline && appointment[deadline];

  const values = {
    context: appointment.doctor.sex,
    doctor: formatDoctorName(appointment.doctor),
    fee: formatMoney(appointment.fee_egp),
    deadline: deadlineAt ? formatInlineDateTime(deadlineAt, now) : '',
    reason: appointment.payment?.reject_reason ?? '',
  };
  // The key types accept `context` only where every key has a `_female` variant; i18next falls back.
  const options: Omit<typeof values, 'context'> = values;

  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} size={48} />
        <Text role="heading" variant="title" style={styles.title}>
          {t(`stages.${stage}.title`, options)}
        </Text>
      </View>
      <Text color="textMuted">
        {t(getMessageKey(appointment, stage), options)}
      </Text>
      {stage === 'inReview' && instructions && (
        <ConfirmationHours instructions={instructions} now={now} />
      )}
      {stage !== 'expired' && stage !== 'doctorAbsent' && (
        <BookingProgress status={appointment.status} />
      )}
    </Card>
  );
}

type MessageKey =
  | `stages.${Exclude<AppointmentStage, 'cancelled'>}.message`
  | `stages.cancelled.${Schemas['CancellationReason']}`
  | 'stages.doctorAbsent.unverifiedMessage';

function getMessageKey(
  appointment: Appointment,
  stage: AppointmentStage,
): MessageKey {
  if (stage === 'cancelled') {
    return `stages.cancelled.${appointment.cancellation_reason ?? 'visit_not_held'}`;
  }
  if (stage === 'doctorAbsent' && !appointment.can_reschedule) {
    return 'stages.doctorAbsent.unverifiedMessage';
  }
  return `stages.${stage}.message`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
