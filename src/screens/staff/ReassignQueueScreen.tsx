import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../routes/types';
import { useStaffAppointments } from '../../services/api/staffAppointments';
import { QueueScreen } from './QueueScreen';
import { StaffAppointmentCard } from './StaffAppointmentCard';

export function ReassignQueueScreen({
  navigation,
}: ScreenProps<'ReassignQueue'>): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <QueueScreen
      title={t('queues.reassignment.title')}
      subtitle={t('queues.reassignment.order')}
      query={useStaffAppointments()}
      getItemId={appointment => appointment.id}
      renderItem={appointment => (
        <StaffAppointmentCard appointment={appointment} />
      )}
      empty={
        <EmptyState
          illustration="calendar"
          title={t('queues.reassignment.emptyTitle')}
          message={t('queues.reassignment.emptyMessage')}
          action={{ label: t('backToQueues'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
