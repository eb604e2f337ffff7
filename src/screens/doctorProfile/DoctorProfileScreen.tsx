import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { NotificationBell } from '../../components/NotificationBell';
import { QueryState } from '../../components/QueryState';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useCredentials } from '../../services/api/credentials';
import type { Schemas } from '../../services/api/types';
import { CompletionCard } from './CompletionCard';
import { ProfileHeaderCard } from './ProfileHeaderCard';

export function DoctorProfileScreen(): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const navigation = useNavigation();
  const query = useCredentials();

  return (
    <TabScreen
      title={t('title')}
      headerAction={<NotificationBell />}
      headerCard={query.data && <ProfileHeaderCard credentials={query.data} />}
      hasOfflineBanner={query.data !== undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {credentials => (
          <>
            <CompletionCard credentials={credentials} />
            {credentials.status !== 'draft' && (
              <ProfileMenu status={credentials.status} />
            )}
          </>
        )}
      </QueryState>
      <Card>
        <MenuRow
          icon="settings-outline"
          label={t('menu.settings')}
          description={t('menu.settingsDescription')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </TabScreen>
  );
}

function ProfileMenu({
  status,
}: {
  status: Schemas['DoctorStatus'];
}): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <MenuRow
          icon="time-outline"
          label={t('availability.title')}
          description={t('menu.availabilityDescription')}
          onPress={() => navigation.navigate('Availability')}
        />
        <Divider />
        <MenuRow
          icon="airplane-outline"
          label={t('timeOff.title')}
          description={t('menu.timeOffDescription')}
          onPress={() => navigation.navigate('TimeOff')}
        />
      </Card>
      {/* A rejected doctor edits in the stepper, which resubmits. */}
      {status !== 'rejected' && (
        <Card>
          <MenuRow
            icon="create-outline"
            label={t('edit.title')}
            onPress={() => navigation.navigate('EditDoctorProfile')}
          />
          <Divider />
          <MenuRow
            icon="eye-outline"
            label={t('preview.title')}
            onPress={() => navigation.navigate('DoctorProfilePreview')}
          />
          <Divider />
          <MenuRow
            icon="id-card-outline"
            label={t('credentials')}
            onPress={() => navigation.navigate('Credentials')}
          />
        </Card>
      )}
    </>
  );
}
