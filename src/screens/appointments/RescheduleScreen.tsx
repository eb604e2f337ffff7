import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useRunWhenFocused } from '../../routes/useRunWhenFocused';
import {
  useAppointment,
  useRescheduleAppointment,
} from '../../services/api/appointments';
import { useSlots } from '../../services/api/doctors';
import { usePaymentInstructions } from '../../services/api/payments';
import type { Schemas } from '../../services/api/types';
import {
  hasChangeDeadlinePassed,
  isTooCloseToChange,
} from '../../utils/appointment';
import { MINUTE_MS } from '../../utils/time';
import { SlotPicker, SlotPickerSkeleton } from '../doctors/SlotPicker';
import { canConfirmBefore } from '../payment/paymentState';
import { isAwaitingVisit } from './appointmentStage';
import { useOpenAppointment } from './useOpenAppointment';

export function RescheduleScreen({
  route,
}: ScreenProps<'Reschedule'>): ReactElement {
  const { t } = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  return (
    <QueryScreen title={t('reschedule.title')} query={query}>
      {appointment => <RescheduleForm appointment={appointment} />}
    </QueryScreen>
  );
}

function RescheduleForm({
  appointment,
}: {
  appointment: Schemas['Appointment'];
}): ReactElement {
  const { t } = useTranslation(['appointments', 'payment']);
  const { formatDateTime, formatInlineDateTime } = useFormatters();
  const navigation = useNavigation();
  const openAppointment = useOpenAppointment(appointment.id);
  const { haptics } = useServices();
  const showToast = useToast();
  const runWhenFocused = useRunWhenFocused();
  const isOnline = useIsOnline();
  const now = useServerNow(MINUTE_MS);
  const slotsQuery = useSlots(appointment.doctor_id);
  const { data: instructions } = usePaymentInstructions();
  const reschedule = useRescheduleAppointment(appointment.id);
  const [selection, setSelection] = useState<string | null>(null);

  // A slot that someone else has taken since is no longer selected.
  const startsAt =
    slotsQuery.data?.find(slot => slot.starts_at === selection)?.starts_at ??
    null;
  const isConfirmedTooLate =
    startsAt !== null &&
    appointment.status !== 'confirmed' &&
    instructions !== undefined &&
    !canConfirmBefore(instructions, startsAt);

  const selectSlot = (nextStartsAt: string): void => {
    haptics.triggerFeedback('selection');
    reschedule.reset();
    setSelection(nextStartsAt);
  };

  const moveAppointment = (): void => {
    if (startsAt === null) {
      return;
    }
    reschedule.mutate(
      { starts_at: startsAt },
      {
        onSuccess: () => {
          haptics.triggerFeedback('success');
          showToast(t('reschedule.done'));
          runWhenFocused(navigation.goBack);
        },
      },
    );
  };

  const canReschedule =
    appointment.can_reschedule &&
    isAwaitingVisit(appointment, now) &&
    !hasChangeDeadlinePassed(appointment, now);
  // A move to within 12 hours passes the deadline itself, just before this screen closes.
  if (!canReschedule && !reschedule.isPending && !reschedule.isSuccess) {
    return (
      <Screen title={t('reschedule.title')}>
        <EmptyState
          illustration="calendar"
          title={t('reschedule.closedTitle')}
          message={t('reschedule.closedMessage')}
          action={{
            label: t('payment:result.viewAppointment'),
            onPress: openAppointment,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('reschedule.title')}
      offlineMessage={t('reschedule.offline')}
      onRefresh={slotsQuery.refetch}
      footer={
        <>
          <ErrorNotice error={reschedule.error} />
          {isConfirmedTooLate && (
            <Notice
              tone="warning"
              icon="moon-outline"
              message={t('payment:lateConfirmation.title')}
            />
          )}
          {startsAt !== null &&
            !isConfirmedTooLate &&
            isTooCloseToChange(startsAt, now) && (
              <Notice
                tone="warning"
                icon="time-outline"
                message={t('reschedule.lastChange')}
              />
            )}
          <Button
            label={
              startsAt
                ? t('reschedule.confirm', {
                    time: formatInlineDateTime(startsAt, now),
                  })
                : t('reschedule.choose')
            }
            isLoading={reschedule.isPending}
            isDisabled={!isOnline || startsAt === null}
            onPress={moveAppointment}
          />
        </>
      }
    >
      <Card>
        <DoctorSummary doctor={appointment.doctor} />
        <Divider />
        <InfoRow
          icon="calendar-outline"
          label={t('reschedule.current')}
          value={formatDateTime(appointment.starts_at, now)}
        />
        <Text variant="caption" color="textMuted">
          {t(
            appointment.status === 'pending_payment'
              ? 'reschedule.unpaidNote'
              : 'reschedule.paidNote',
          )}
        </Text>
      </Card>
      <QueryState query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {slots => (
          <SlotPicker
            slots={slots}
            selectedStartsAt={startsAt}
            isDisabled={reschedule.isPending}
            onSelect={selectSlot}
          />
        )}
      </QueryState>
    </Screen>
  );
}
