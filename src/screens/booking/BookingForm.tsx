import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { ErrorNotice } from '../../components/ErrorNotice';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { QueryState, type QueryResult } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServerNow } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { isApiError } from '../../services/api/apiError';
import { useBookAppointment } from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';
import { useIdempotencyKey } from '../../services/api/useIdempotencyKey';
import { spacing } from '../../styles/tokens';
import { isTooCloseToChange } from '../../utils/appointment';
import { createOptionalTextSchema } from '../../utils/schemas';
import { MINUTE_MS } from '../../utils/time';
import { SlotPicker, SlotPickerSkeleton } from '../doctors/SlotPicker';
import { LateConfirmationNotice } from '../payment/LateConfirmationNotice';
import { BookingButton } from './BookingButton';
import { BookingTerms } from './BookingTerms';

interface BookingFormProps {
  doctor: Schemas['Doctor'];
  startsAt: string;
  slotsQuery: QueryResult<Schemas['Slot'][]>;
  instructions: Schemas['PaymentInstructions'] | undefined;
  onChangeSlot: (startsAt: string) => void;
  onBooked: (appointmentId: string) => void;
  onDoctorMissing: () => void;
}

const MAX_REASON_LENGTH = 500;
const bookingSchema = v.object({
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});

export function BookingForm({
  doctor,
  startsAt,
  slotsQuery,
  instructions,
  onChangeSlot,
  onBooked,
  onDoctorMissing,
}: BookingFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDateTime, formatDuration, formatMoney } = useFormatters();
  const { haptics } = useServices();
  const now = useServerNow(MINUTE_MS);
  const booking = useBookAppointment(useIdempotencyKey());
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: valibotResolver(bookingSchema),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });

  // Navigation waits for the render in which the discard guard is off.
  const bookedId = booking.data?.id;
  const reportBooked = useEffectEvent(onBooked);
  useEffect(() => {
    if (bookedId) {
      haptics.triggerFeedback('success');
      reportBooked(bookedId);
    }
  }, [bookedId, haptics]);

  const confirmBooking = handleSubmit(({ reason }) =>
    booking.mutate(
      {
        doctor_id: doctor.id,
        starts_at: startsAt,
        fee_egp: doctor.fee_egp,
        reason,
      },
      {
        onError: error => {
          applyFieldErrors(error, setError);
          if (isApiError(error, 'not_found')) {
            onDoctorMissing();
          }
        },
      },
    ),
  );

  const changeSlot = (nextStartsAt: string): void => {
    booking.reset();
    setIsSlotSheetOpen(false);
    onChangeSlot(nextStartsAt);
  };

  const openSlotSheet = (): void => setIsSlotSheetOpen(true);

  return (
    <Screen
      title={t('title')}
      offlineMessage={t('offline')}
      footer={
        <>
          <ErrorNotice error={booking.error} />
          <BookingButton
            error={booking.error}
            feeEgp={doctor.fee_egp}
            isLoading={booking.isPending || booking.isSuccess}
            onConfirm={() => void confirmBooking()}
            onChooseTime={openSlotSheet}
          />
        </>
      }
    >
      <LateConfirmationNotice
        instructions={instructions}
        startsAt={startsAt}
        slots={slotsQuery.data}
        onSwitch={changeSlot}
      />
      <Card>
        <DoctorSummary doctor={doctor} />
        <Divider />
        <InfoRow
          icon="calendar-outline"
          label={t('when')}
          value={formatDateTime(startsAt, now)}
          isEmphasized
          trailing={
            <IconButton
              icon="create-outline"
              iconSize={20}
              label={t('changeTime')}
              isDisabled={booking.isPending}
              onPress={openSlotSheet}
              style={styles.changeTime}
            />
          }
        />
        <InfoRow
          icon="videocam-outline"
          label={t('visitLength')}
          value={formatDuration(doctor.slot_minutes * MINUTE_MS)}
        />
        <InfoRow
          icon="cash-outline"
          label={t('fee')}
          value={formatMoney(doctor.fee_egp)}
          valueColor="primary"
          isEmphasized
        />
      </Card>
      {isTooCloseToChange(startsAt, now) && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('tooCloseToChange')}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="reason"
          label={t('reason.label')}
          placeholder={t('reason.placeholder')}
          hint={t('reason.hint', { context: doctor.sex })}
          characterLimit={MAX_REASON_LENGTH}
          isOptional
          multiline
        />
      </Card>
      <BookingTerms doctor={doctor} startsAt={startsAt} now={now} />
      <BottomSheet
        isVisible={isSlotSheetOpen}
        title={t('chooseAnotherTime')}
        onClose={() => setIsSlotSheetOpen(false)}
      >
        <QueryState query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
          {slots => (
            <SlotPicker
              title={t('freeTimes')}
              slots={slots}
              onSelect={changeSlot}
            />
          )}
        </QueryState>
      </BottomSheet>
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !booking.isSuccess}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the row's height while the touch target stays full size.
  changeTime: { margin: -spacing.sm },
});
