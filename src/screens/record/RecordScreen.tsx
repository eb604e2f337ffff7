import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { NotificationBell } from '../../components/NotificationBell';
import { PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/TabScreen';
import type { PatientTabScreenProps } from '../../routes/types';
import { useCareTeam } from '../../services/api/careTeam';
import { useRecord } from '../../services/api/outcomes';
import { useInvalidate } from '../../services/api/queryKeys';
import { spacing } from '../../styles/tokens';
import { OutcomeCard } from './OutcomeCard';

export function RecordScreen({
  navigation,
}: PatientTabScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation('record');
  const recordQuery = useRecord();
  const invalidate = useInvalidate();

  return (
    <TabScreen
      title={t('title')}
      subtitle={t('subtitle')}
      headerAction={<NotificationBell />}
      headerCard={<CareTeamSummary />}
      isScrollable={false}
      hasOfflineBanner={recordQuery.data !== undefined}
    >
      <PagedList
        query={recordQuery}
        keyExtractor={outcome => outcome.id}
        renderItem={({ item }) => <OutcomeCard outcome={item} />}
        onRefresh={() => invalidate('outcomes', 'care_team')}
        empty={
          <EmptyState
            illustration="record"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('findDoctor'),
              onPress: () => navigation.navigate('Doctors'),
            }}
          />
        }
      />
    </TabScreen>
  );
}

function CareTeamSummary(): ReactElement {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const count = useCareTeam().data?.filter(
    member => member.revoked_at === undefined,
  ).length;

  function describeAccess(): string {
    if (count === undefined) {
      return t('careTeam.summaryUnknown');
    }
    return count === 0
      ? t('careTeam.summaryEmpty')
      : t('careTeam.summary', { count });
  }

  return (
    <Card style={styles.careTeamCard}>
      <MenuRow
        icon="people-outline"
        label={t('careTeam.title')}
        description={describeAccess()}
        onPress={() => navigation.navigate('CareTeam')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  careTeamCard: { paddingVertical: spacing.md },
});
