import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { ScreenProps } from '../../routes/types';
import { useAvailability } from '../../services/api/availability';
import { useCredentials } from '../../services/api/credentials';
import { radius, sizes } from '../../styles/tokens';
import { AvailabilityEditor } from './AvailabilityEditor';
import { WEEKDAYS } from './weeklyWindows';

export function AvailabilityScreen({
  navigation,
}: ScreenProps<'Availability'>): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { data: credentials } = useCredentials();
  const query = useAvailability();

  if (credentials?.status === 'draft') {
    return (
      <Screen title={t('availability.title')}>
        <EmptyState
          illustration="review"
          title={t('availability.credentialsFirstTitle')}
          message={t('availability.credentialsFirstMessage')}
          action={{
            label: t('actions.start'),
            onPress: () => navigation.replace('Credentials'),
          }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen
      title={t('availability.title')}
      query={query}
      skeleton={<AvailabilitySkeleton />}
    >
      {saved => <AvailabilityEditor saved={saved} />}
    </QueryScreen>
  );
}

function AvailabilitySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.button} borderRadius={radius.pill} />
      {WEEKDAYS.map(weekday => (
        <Skeleton
          key={weekday}
          height={sizes.button}
          borderRadius={radius.card}
        />
      ))}
    </SkeletonGroup>
  );
}
