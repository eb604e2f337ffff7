import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import type { ScreenProps } from '../../routes/types';
import { useAvailability } from '../../services/api/availability';
import { useCredentials } from '../../services/api/credentials';
import { AvailabilityEditor } from './AvailabilityEditor';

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
      skeleton={<SkeletonCards cardCount={5} lineCount={0} />}
    >
      {saved => <AvailabilityEditor saved={saved} />}
    </QueryScreen>
  );
}
