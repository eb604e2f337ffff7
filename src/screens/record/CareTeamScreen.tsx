import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/types';
import { useCareTeam } from '../../services/api/careTeam';
import { CareTeamMemberCard } from './CareTeamMemberCard';

export function CareTeamScreen({
  navigation,
}: ScreenProps<'CareTeam'>): ReactElement {
  const { t } = useTranslation('record');
  const query = useCareTeam();

  return (
    <Screen
      title={t('careTeam.title')}
      isScrollable={false}
      hasOfflineBanner={query.data !== undefined}
    >
      <PagedList
        query={query}
        keyExtractor={member => member.doctor_id}
        renderItem={({ item }) => <CareTeamMemberCard member={item} />}
        header={
          query.data?.length ? (
            <Notice
              tone="primary"
              icon="lock-closed-outline"
              message={t('careTeam.intro')}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            illustration="privacy"
            title={t('careTeam.summaryEmpty')}
            message={t('careTeam.emptyMessage')}
            action={{
              label: t('findDoctor'),
              onPress: () =>
                navigation.popTo('PatientTabs', { screen: 'Doctors' }),
            }}
          />
        }
      />
    </Screen>
  );
}
