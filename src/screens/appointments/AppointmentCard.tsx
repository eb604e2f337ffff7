import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { toEpochMs } from '../../utils/time';
import { getPaymentResult } from '../payment/paymentState';
import {
  findHoldDeadline,
  getAppointmentStage,
  isAwaitingVisit,
  needsRefundDestination,
} from './appointmentStage';
import { StageBadge } from './StageBadge';
import { useNextAction } from './useNextAction';

interface AppointmentCardProps {
  appointment: Schemas['Appointment'];
  now: number;
}

export const AppointmentCard = memo(function AppointmentCard({
  appointment,
  now,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const { formatDateTime, formatDoctorName, formatDuration, formatMoney } =
    useFormatters();
  const navigation = useNavigation();
  const nextAction = useNextAction(appointment, now);
  const stage = getAppointmentStage(appointment, now);
  const { doctor, refund } = appointment;

  const doctorName = formatDoctorName(doctor);
  const holdDeadline = findHoldDeadline(appointment, now);
  const timeToStartMs = toEpochMs(appointment.starts_at) - now;
  const hasCountdown =
    !holdDeadline &&
    stage !== 'doctorAbsent' &&
    isAwaitingVisit(appointment, now) &&
    timeToStartMs > 0;

  return (
    <Card isHighlighted={stage === 'doctorWaiting'}>
      <DoctorSummary
        doctor={doctor}
        trailing={<StageBadge appointment={appointment} now={now} />}
      />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t('labels.when')}
        value={formatDateTime(appointment.starts_at, now)}
      />
      {hasCountdown && (
        <InfoRow
          icon="time-outline"
          label={t('labels.startsIn')}
          value={formatDuration(timeToStartMs)}
        />
      )}
      {holdDeadline ? (
        <InfoRow
          icon="hourglass-outline"
          label={t('labels.heldFor')}
          value={formatDuration(toEpochMs(holdDeadline) - now)}
        />
      ) : null}
      {refund && (
        <InfoRow
          icon="arrow-undo-outline"
          label={t(`refund.title.${refund.status}`)}
          value={formatMoney(refund.amount_egp)}
        />
      )}
      {getPaymentResult(appointment) === 'refundReview' && (
        <Notice icon="receipt-outline" message={t('detail.receiptInReview')} />
      )}
      {needsRefundDestination(appointment) && (
        <Notice tone="warning" message={t('refund.needsDestination')} />
      )}
      {stage === 'doctorWaiting' && (
        <Notice
          tone="success"
          icon="videocam-outline"
          message={t('stages.doctorWaiting.title', { doctor: doctorName })}
        />
      )}
      {stage === 'doctorAbsent' && (
        <Notice
          tone="warning"
          message={t('stages.doctorAbsent.title', {
            doctor: doctorName,
            context: doctor.sex,
          })}
        />
      )}
      {appointment.reassignment && (
        <Notice icon="people-outline" message={t('proposal.summary')} />
      )}
      <ButtonRow>
        {nextAction && !nextAction.isDisabled && (
          <Button {...nextAction} size="compact" />
        )}
        <Button
          variant="outline"
          size="compact"
          label={t('common:actions.details')}
          onPress={() =>
            navigation.navigate('AppointmentDetail', {
              appointmentId: appointment.id,
            })
          }
        />
      </ButtonRow>
    </Card>
  );
});
