import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStatusBadge } from '../../components/AppointmentStatusBadge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import { useInvalidate } from '../../services/api/queryKeys';
import { useStaffAppointment } from '../../services/api/staffAppointments';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { PatientRow, ReferenceRow, StartTimeRow } from './AppointmentRows';
import { PatientPhone } from './PatientPhone';
import { PaymentAttemptCard } from './PaymentAttemptCard';
import { ReassignmentSection } from './ReassignmentSection';

const proposalTones: Record<Schemas['ReassignmentStatus'], Tone> = {
  proposed: 'info',
  accepted: 'success',
  declined: 'warning',
  closed: 'neutral',
};

export function StaffAppointmentScreen({
  route,
}: ScreenProps<'StaffAppointment'>): ReactElement {
  const { t } = useTranslation('staff');
  const { formatMoney } = useFormatters();
  const invalidate = useInvalidate();
  const query = useStaffAppointment(route.params.appointmentId);

  return (
    <QueryScreen
      title={t('appointment.title')}
      query={query}
      skeleton={<SkeletonCards cardCount={2} lineCount={4} />}
    >
      {({ appointment, patient_phone: phone, payments, refunds }) => (
        <Screen
          title={t('appointment.title')}
          offlineMessage={t('offline')}
          onRefresh={() => invalidate('staff')}
        >
          <ReassignmentNotices appointment={appointment} />
          <Card>
            <DoctorSummary
              doctor={appointment.doctor}
              trailing={<AppointmentStatusBadge status={appointment.status} />}
            />
            <Divider />
            <StartTimeRow appointment={appointment} />
            <ReferenceRow appointment={appointment} />
            <InfoRow
              icon="cash-outline"
              label={t('fields.fee')}
              value={formatMoney(appointment.fee_egp)}
            />
            <PatientRow appointment={appointment} />
            {phone ? <PatientPhone phone={phone} /> : null}
          </Card>
          <ReassignmentSection appointment={appointment} />
          <SectionHeader title={t('appointment.payments')} />
          {payments.length === 0 && (
            <Notice tone="neutral" message={t('appointment.noPayments')} />
          )}
          {payments.map(payment => (
            <PaymentAttemptCard
              key={payment.id}
              payment={payment}
              isVisitUpcoming={
                payment.status === 'confirmed' &&
                appointment.status === 'confirmed'
              }
              refund={refunds.find(refund => refund.payment_id === payment.id)}
            />
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}

function ReassignmentNotices({
  appointment,
}: {
  appointment: Schemas['StaffAppointment'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDoctorName } = useFormatters();
  const { doctor, reassignment } = appointment;
  return (
    <>
      {appointment.is_doctor_absent && appointment.can_reassign && (
        <Notice
          tone="warning"
          title={t('reassignment.doctorAbsent', { context: doctor.sex })}
          message={t('reassignment.doctorAbsentMessage')}
        />
      )}
      {reassignment && (
        <Notice
          tone={proposalTones[reassignment.status]}
          title={t(`reassignment.${reassignment.status}.title`)}
          message={t(`reassignment.${reassignment.status}.message`, {
            doctor: formatDoctorName(reassignment.to_doctor),
          })}
        />
      )}
    </>
  );
}
