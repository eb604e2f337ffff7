import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DoctorSummary } from '../../components/DoctorSummary';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { SkeletonCards } from '../../components/Skeleton';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useProposeReassignment,
  useReassignmentCandidates,
} from '../../services/api/staffAppointments';
import type { Schemas } from '../../services/api/types';

type Doctor = Schemas['DoctorSummary'];

/** The doctors who could take `appointment` over, and the proposal of one to the patient. */
export function ReassignmentSection({
  appointment,
}: {
  appointment: Schemas['StaffAppointment'];
}): ReactElement {
  const { t } = useTranslation('staff');
  const { formatMoney, formatYears } = useFormatters();
  const showToast = useToast();
  const proposeReassignment = useProposeReassignment();
  const [selectedDoctor, setSelectedDoctor] = useState<Doctor | null>(null);

  const closeSheet = (): void => {
    setSelectedDoctor(null);
    proposeReassignment.reset();
  };
  const sendProposal = (doctor: Doctor): void =>
    proposeReassignment.mutate(
      { appointment_id: appointment.id, to_doctor_id: doctor.id },
      {
        onSuccess: () => {
          closeSheet();
          showToast(t('reassignment.sent'), 'success');
        },
      },
    );

  return (
    <>
      {appointment.can_reassign && (
        <Candidates
          appointmentId={appointment.id}
          onSelect={setSelectedDoctor}
        />
      )}
      {selectedDoctor && (
        <ConfirmSheet
          isVisible
          title={t('reassignment.confirmTitle', {
            context: selectedDoctor.sex,
          })}
          message={t('reassignment.confirmMessage', {
            fee: formatMoney(appointment.fee_egp),
          })}
          confirmLabel={t('reassignment.send')}
          isLoading={proposeReassignment.isPending}
          error={proposeReassignment.error}
          onConfirm={() => sendProposal(selectedDoctor)}
          onClose={closeSheet}
        >
          <DoctorSummary
            doctor={selectedDoctor}
            detail={formatYears(selectedDoctor.years_experience)}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

interface CandidatesProps {
  appointmentId: string;
  onSelect: (doctor: Doctor) => void;
}

function Candidates({
  appointmentId,
  onSelect,
}: CandidatesProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDoctorName, formatYears } = useFormatters();
  const isOnline = useIsOnline();
  const query = useReassignmentCandidates(appointmentId);

  const renderCandidate = (doctor: Doctor): ReactElement => (
    <Card key={doctor.id}>
      <DoctorSummary
        doctor={doctor}
        detail={formatYears(doctor.years_experience)}
        trailing={
          <Button
            variant="outline"
            size="compact"
            label={t('reassignment.propose')}
            accessibilityLabel={t('reassignment.proposeLabel', {
              doctor: formatDoctorName(doctor),
            })}
            isDisabled={!isOnline}
            onPress={() => onSelect(doctor)}
          />
        }
      />
    </Card>
  );

  return (
    <>
      <SectionHeader title={t('reassignment.candidates')} />
      <QueryState
        query={query}
        skeleton={<SkeletonCards cardCount={2} lineCount={0} />}
      >
        {doctors =>
          doctors.length > 0 ? (
            doctors.map(renderCandidate)
          ) : (
            <Notice tone="neutral" message={t('reassignment.noCandidates')} />
          )
        }
      </QueryState>
      <ShowMoreButton label={t('reassignment.moreCandidates')} query={query} />
    </>
  );
}
