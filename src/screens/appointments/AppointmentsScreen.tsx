import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/NotificationBell';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { useServerNow } from '../../contexts/ApiContext';
import { useAppointments } from '../../services/api/appointments';
import { SECOND_MS } from '../../utils/time';
import { useOpenDoctors } from '../doctors/useOpenDoctors';
import { AppointmentCard } from './AppointmentCard';
import { needsRefundDestination } from './appointmentStage';
import { RefundReminder } from './RefundReminder';

const SCOPES = ['upcoming', 'past'] as const;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export function AppointmentsScreen(): ReactElement {
  const { t } = useTranslation('appointments');
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const openDoctors = useOpenDoctors();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming');
  // Both lists load at once, so switching needs no request and both are cached for offline use.
  const queries = {
    upcoming: useAppointments('upcoming'),
    past: useAppointments('past'),
  };

  const hasAppointments = SCOPES.some(name =>
    Boolean(queries[name].data?.length),
  );
  const emptyKey = hasAppointments ? scope : 'none';
  const blockedRefund = queries.past.data?.find(needsRefundDestination)?.refund;

  return (
    <TabScreen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      headerAction={<NotificationBell />}
      headerCard={
        <Segments
          options={SCOPES.map(value => ({ value, label: t(`list.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      }
      isScrollable={false}
      hasOfflineBanner={queries[scope].data !== undefined}
    >
      <PagedList
        key={scope}
        query={queries[scope]}
        header={
          scope === 'upcoming' && blockedRefund ? (
            <RefundReminder refund={blockedRefund} />
          ) : undefined
        }
        keyExtractor={appointment => appointment.id}
        renderItem={({ item }) => (
          <AppointmentCard appointment={item} now={now} />
        )}
        empty={
          <EmptyState
            illustration="calendar"
            title={t(`empty.${emptyKey}.title`)}
            message={t(`empty.${emptyKey}.message`)}
            action={{ label: t('actions.findDoctor'), onPress: openDoctors }}
          />
        }
      />
    </TabScreen>
  );
}
