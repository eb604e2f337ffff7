import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { SearchBar } from '../../components/SearchBar';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useSearchText } from '../../components/useSearchText';
import { useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useInvalidate } from '../../services/api/queryKeys';
import { useStaffSummary } from '../../services/api/staff';
import { useStaffAppointments } from '../../services/api/staffAppointments';
import { useStaffPayments } from '../../services/api/staffPayments';
import { MINUTE_MS } from '../../utils/time';
import { PaymentCard } from './PaymentCard';
import { isRefundedOnConfirmation } from './paymentUrgency';
import { QueueTiles, QueueTilesSkeleton } from './QueueTiles';
import { StaffAppointmentCard } from './StaffAppointmentCard';

export function StaffHomeScreen({
  navigation,
}: ScreenProps<'StaffHome'>): ReactElement {
  const { t } = useTranslation('staff');
  const { formatLongDay } = useFormatters();
  const now = useServerNow(MINUTE_MS);
  const invalidate = useInvalidate();
  const { query: reference, inputProps } = useSearchText();

  return (
    <TabScreen
      title={t('home.title')}
      subtitle={formatLongDay(now)}
      hasTabBar={false}
      onRefresh={() => invalidate('staff')}
      headerAction={
        <IconButton
          icon="settings-outline"
          color="onHeader"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerCard={
        <SearchBar
          {...inputProps}
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          placeholder={t('lookup.placeholder')}
        />
      }
    >
      {reference ? <LookupResult reference={reference} /> : <QueueOverview />}
    </TabScreen>
  );
}

function QueueOverview(): ReactElement {
  const { t } = useTranslation('staff');
  const summaryQuery = useStaffSummary();
  const { data: payments } = useStaffPayments();
  const soonestPayment = payments?.find(
    ({ appointment }) => !isRefundedOnConfirmation(appointment),
  );

  return (
    <QueryState query={summaryQuery} skeleton={<QueueTilesSkeleton />}>
      {summary => (
        <>
          <QueueTiles summary={summary} />
          {soonestPayment && (
            <>
              <SectionHeader title={t('home.soonestPayment')} />
              <PaymentCard item={soonestPayment} />
            </>
          )}
        </>
      )}
    </QueryState>
  );
}

function LookupResult({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <QueryState
      query={useStaffAppointments(reference)}
      skeleton={<SkeletonCards cardCount={1} />}
    >
      {([appointment]) =>
        appointment ? (
          <StaffAppointmentCard appointment={appointment} />
        ) : (
          <EmptyState
            illustration="search"
            title={t('lookup.emptyTitle')}
            message={t('lookup.emptyMessage')}
          />
        )
      }
    </QueryState>
  );
}
