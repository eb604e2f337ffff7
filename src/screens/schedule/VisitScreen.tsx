import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/InfoRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { isAccessError } from '../../services/api/apiError';
import { useAppointment } from '../../services/api/appointments';
import { useInvalidate } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { getJoinState } from '../../utils/appointment';
import { toEpochMs } from '../../utils/time';
import { JoinVisitButton } from './JoinVisitButton';
import { PatientHeader } from './PatientHeader';
import { SharedRecord } from './SharedRecord';
import { VisitActionButton } from './VisitActionButton';
import { VisitNotice } from './VisitNotice';
import { VisitOutcome, WriteOutcomeButton } from './VisitOutcome';
import {
  canReportAbsence,
  getClosingAction,
  isBookingValid,
  isVisitHeld,
  needsOutcome,
} from './visitRules';

type Appointment = Schemas['Appointment'];

/** One appointment, as its doctor sees it before, during and after the call. */
export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('schedule');
  const query = useAppointment(route.params.appointmentId);

  // A reassigned visit answers 404, and must then leave the screen although it was loaded.
  return (
    <QueryScreen
      title={t('visit.title')}
      query={isAccessError(query.error) ? { ...query, data: undefined } : query}
    >
      {appointment => <LoadedVisit appointment={appointment} />}
    </QueryScreen>
  );
}

function LoadedVisit({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateTime, formatDuration } = useFormatters();
  const navigation = useNavigation();
  const invalidate = useInvalidate();
  const now = useServerNow();
  const { patient } = appointment;
  const canReachPatient =
    isBookingValid(appointment) && patient.full_name !== '';

  return (
    <Screen
      title={t('visit.title')}
      onRefresh={() => invalidate('appointments', 'outcomes')}
      headerAction={
        canReachPatient && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t('visit.message', { context: patient.sex })}
            onPress={() =>
              navigation.navigate('Thread', { participantId: patient.id })
            }
          />
        )
      }
      footer={renderFooter(appointment, now)}
    >
      <VisitNotice appointment={appointment} />
      <Card>
        <PatientHeader appointment={appointment} />
        <Divider />
        <InfoRow
          icon="calendar-outline"
          label={t('visit.when')}
          value={formatDateTime(appointment.starts_at, now)}
        />
        <InfoRow
          icon="time-outline"
          label={t('visit.length')}
          value={formatDuration(
            toEpochMs(appointment.ends_at) - toEpochMs(appointment.starts_at),
          )}
        />
        <InfoRow
          icon="barcode-outline"
          label={t('visit.reference')}
          value={appointment.reference}
          valueDirection="ltr"
        />
      </Card>
      <TitledCard icon="clipboard-outline" title={t('visit.reason')}>
        <Text
          direction="content"
          color={appointment.reason ? 'text' : 'textMuted'}
        >
          {appointment.reason || t('noReason')}
        </Text>
      </TitledCard>
      {canReachPatient && isVisitHeld(appointment) && (
        <VisitOutcome appointment={appointment} />
      )}
      {canReachPatient && <SharedRecord appointment={appointment} />}
      {canReportAbsence(appointment) && (
        <VisitActionButton
          appointment={appointment}
          action="absence"
          variant="dangerText"
        />
      )}
    </Screen>
  );
}

/** Returns the visit's next step, or null when it has none. */
function renderFooter(
  appointment: Appointment,
  now: number,
): ReactElement | null {
  const joinState = getJoinState(appointment, now);
  const closingAction = getClosingAction(appointment, now);

  if (closingAction !== null) {
    return (
      <>
        <VisitActionButton
          key={closingAction}
          appointment={appointment}
          action={closingAction}
        />
        {joinState === 'open' && (
          <JoinVisitButton
            appointment={appointment}
            variant="text"
            size="compact"
          />
        )}
      </>
    );
  }
  if (
    joinState === 'open' ||
    (joinState === 'not_open' && !appointment.is_doctor_absent)
  ) {
    return <JoinVisitButton appointment={appointment} />;
  }
  if (needsOutcome(appointment)) {
    return <WriteOutcomeButton appointmentId={appointment.id} />;
  }
  return null;
}
