import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CountsRow } from '../../components/CountsRow';
import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/NotificationBell';
import { NotificationInvitation } from '../../components/NotificationInvitation';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppointments } from '../../services/api/appointments';
import { useCredentials } from '../../services/api/credentials';
import { useInvalidate } from '../../services/api/queryKeys';
import { useScheduleCounts } from '../../services/api/schedule';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { SECOND_MS } from '../../utils/time';
import { FeaturedVisitCard, VisitCard } from './ScheduleCards';
import { buildScheduleRows, type ScheduleRow } from './scheduleRows';

type Scope = Schemas['AppointmentScope'];

const SCOPES: Scope[] = ['upcoming', 'to_sign', 'past'];
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const UNKNOWN_COUNT = '–';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatLongDay } = useFormatters();
  const invalidate = useInvalidate();
  const now = useServerNow(REFRESH_INTERVAL_MS);
  const [scope, setScope] = useState<Scope>('upcoming');
  const query = useAppointments(scope);
  const doctorStatus = useCredentials().data?.status;
  const isUnverified =
    doctorStatus !== undefined && doctorStatus !== 'verified';
  const rows = useMemo(
    () => query.data && buildScheduleRows(query.data, now),
    [query.data, now],
  );

  return (
    <TabScreen
      title={t('title')}
      subtitle={formatLongDay(now)}
      headerAction={<NotificationBell />}
      headerCard={<CountsCard />}
      isScrollable={false}
      hasOfflineBanner={rows !== undefined}
    >
      <PagedList
        query={{ ...query, data: rows }}
        keyExtractor={row => row.appointment.id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <ScheduleItem row={item} now={now} />
            {scope === 'upcoming' && index === 0 && <NotificationInvitation />}
          </View>
        )}
        onRefresh={() => invalidate('appointments')}
        header={
          <Segments
            options={SCOPES.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        }
        empty={
          isUnverified ? (
            <UnverifiedSchedule />
          ) : (
            <EmptySchedule scope={scope} />
          )
        }
      />
    </TabScreen>
  );
}

function CountsCard(): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatNumber } = useFormatters();
  const counts = useScheduleCounts().data;
  const formatCount = (count: number | undefined): string =>
    count === undefined ? UNKNOWN_COUNT : formatNumber(count);

  return (
    <Card>
      <CountsRow
        items={[
          { label: t('counts.today'), value: formatCount(counts?.today_count) },
          { label: t('counts.week'), value: formatCount(counts?.week_count) },
          {
            label: t('counts.toSign'),
            value: formatCount(counts?.to_sign_count),
          },
        ]}
      />
    </Card>
  );
}

function ScheduleItem({
  row,
  now,
}: {
  row: ScheduleRow;
  now: number;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDay } = useFormatters();
  const { appointment, heading } = row;

  if (row.isFeatured) {
    return <FeaturedVisitCard appointment={appointment} />;
  }
  return (
    <>
      {heading !== null && (
        <SectionHeader
          title={
            heading === 'later_today'
              ? t('laterToday')
              : formatDay(appointment.starts_at, now)
          }
        />
      )}
      <VisitCard appointment={appointment} />
    </>
  );
}

function UnverifiedSchedule(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="review"
      title={t('empty.unverified.title')}
      message={t('empty.unverified.message')}
      action={{
        label: t('empty.unverified.action'),
        onPress: () =>
          navigation.navigate('DoctorTabs', { screen: 'DoctorProfile' }),
      }}
    />
  );
}

function EmptySchedule({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={scope === 'to_sign' ? 'success' : 'calendar'}
      title={t(`empty.${scope}.title`)}
      message={t(`empty.${scope}.message`)}
      action={
        scope === 'upcoming'
          ? {
              label: t('empty.setHours'),
              onPress: () => navigation.navigate('Availability'),
            }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
