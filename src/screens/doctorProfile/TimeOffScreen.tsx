import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { DateField } from '../../components/form/DateField';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { TitledCard } from '../../components/TitledCard';
import { useToast } from '../../components/Toast';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useAvailability } from '../../services/api/availability';
import type { Schemas } from '../../services/api/types';
import { addToDate, getCairoDate, MINUTE_MS } from '../../utils/time';
import { AffectedAppointmentsSheet } from './AffectedAppointmentsSheet';
import { TimeOffCard } from './TimeOffCard';
import { addPeriod } from './timeOffPeriods';
import { timeOffSchema } from './timeOffSchema';
import { useAvailabilityChange } from './useAvailabilityChange';

const MAX_YEARS_AHEAD = 2;

export function TimeOffScreen(): ReactElement {
  const { t } = useTranslation('doctorProfile');
  return (
    <QueryScreen
      title={t('timeOff.title')}
      query={useAvailability()}
      skeleton={<SkeletonCards cardCount={2} />}
    >
      {saved => <TimeOffEditor saved={saved} />}
    </QueryScreen>
  );
}

function TimeOffEditor({
  saved,
}: {
  saved: Schemas['Availability'];
}): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const isOnline = useIsOnline();
  const showToast = useToast();
  const today = getCairoDate(useServerNow(MINUTE_MS));
  const maximumDate = addToDate(today, MAX_YEARS_AHEAD, 'year');
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(timeOffSchema),
    defaultValues: { start_date: '', end_date: '' },
  });
  const startDate = useWatch({ control, name: 'start_date' });
  const change = useAvailabilityChange(() => {
    reset();
    showToast(t('timeOff.saved'), 'success');
  });

  // The server refuses a period that has ended, which a cached list can still hold.
  const periods = saved.time_off.filter(period => period.end_date >= today);
  const availability = { ...saved, time_off: periods };
  const submitForm = handleSubmit(period =>
    change.requestSave({ ...saved, time_off: addPeriod(periods, period) }),
  );

  return (
    <Screen
      title={t('timeOff.title')}
      offlineMessage={t('offline')}
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Button
            label={t('timeOff.add')}
            isLoading={change.isPending}
            isDisabled={!isOnline}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <TitledCard icon="calendar-outline" title={t('timeOff.formTitle')}>
        <DateField
          control={control}
          name="start_date"
          label={t('timeOff.firstDay')}
          initialDate={today}
          minimumDate={today}
          maximumDate={maximumDate}
        />
        <DateField
          isOptional
          control={control}
          name="end_date"
          label={t('timeOff.lastDay')}
          hint={t('timeOff.lastDayHint')}
          initialDate={startDate || today}
          minimumDate={startDate || today}
          maximumDate={maximumDate}
        />
      </TitledCard>
      {periods.length === 0 ? (
        <EmptyState
          illustration="calendar"
          title={t('timeOff.emptyTitle')}
          message={t('timeOff.emptyMessage')}
        />
      ) : (
        <SectionHeader title={t('timeOff.planned')} />
      )}
      {periods.map((period, index) => (
        <TimeOffCard
          key={`${index}-${period.start_date}`}
          availability={availability}
          period={period}
        />
      ))}
      <AffectedAppointmentsSheet change={change} />
      <DiscardGuard hasUnsavedChanges={startDate !== ''} />
    </Screen>
  );
}
