import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusBadge } from '../../components/AppointmentStatusBadge';
import { Badge } from '../../components/Badge';
import type { Schemas } from '../../services/api/types';
import { DoctorRow, StartTimeRow } from './AppointmentRows';
import { QueueCard } from './QueueCard';

export function StaffAppointmentCard({
  appointment,
}: {
  appointment: Schemas['StaffAppointment'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const proposalStatus = appointment.reassignment?.status;
  return (
    <QueueCard
      appointment={appointment}
      badges={
        <>
          <AppointmentStatusBadge status={appointment.status} />
          {appointment.is_doctor_absent && (
            <Badge
              tone="danger"
              label={t('reassignment.doctorAbsent', {
                context: appointment.doctor.sex,
              })}
            />
          )}
          {(proposalStatus === 'proposed' || proposalStatus === 'declined') && (
            <Badge
              tone={proposalStatus === 'proposed' ? 'info' : 'warning'}
              label={t(`reassignment.${proposalStatus}.title`)}
            />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('StaffAppointment', {
          appointmentId: appointment.id,
        })
      }
    >
      <StartTimeRow appointment={appointment} />
      <DoctorRow appointment={appointment} />
    </QueueCard>
  );
}
