import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../routes/types';
import {
  useApproveDoctor,
  useRefuseDoctor,
  useStaffDoctor,
  useStaffDoctors,
} from '../../services/api/staffDoctors';
import type { Schemas } from '../../services/api/types';
import { DecisionButtons } from './DecisionButtons';
import { DoctorEvidence } from './DoctorEvidence';
import { LeaveItemButton } from './LeaveItemButton';
import { ReasonSheet, type ReasonPreset } from './ReasonSheet';
import { ReviewSkeleton } from './ReviewSkeleton';
import { useQueueNavigation } from './useQueueNavigation';

type Decision = 'approve' | 'reject' | 'revoke';

const REJECTION_PRESETS: ReasonPreset[] = [
  'unreadableLicense',
  'detailsMismatch',
  'numberNotFound',
  'expiredLicense',
];
const REVOCATION_PRESETS: ReasonPreset[] = [
  'expiredLicense',
  'suspendedLicense',
  'detailsMismatch',
];

export function DoctorReviewScreen({
  navigation,
  route,
}: ScreenProps<'DoctorReview'>): ReactElement {
  const { doctorId } = route.params;
  const { t } = useTranslation('staff');
  const { formatDoctorName } = useFormatters();
  const query = useStaffDoctor(doctorId);
  const { data: queue = [] } = useStaffDoctors('pending_review');
  const approveDoctor = useApproveDoctor(doctorId);
  const rejectDoctor = useRefuseDoctor(doctorId, 'reject');
  const revokeDoctor = useRefuseDoctor(doctorId, 'revoke');
  const [decision, setDecision] = useState<Decision | null>(null);
  // A resubmission can arrive behind the open sheet, and must not be approved unread.
  const [reviewedSubmittedAt, setReviewedSubmittedAt] = useState<string>();
  const isPending = query.data?.status === 'pending_review';
  const { leaveItem, finishReview } = useQueueNavigation({
    queueRoute: 'VerificationQueue',
    queuedIds: isPending ? queue.map(({ doctor }) => doctor.id) : [],
    currentId: doctorId,
    currentLabel: query.data ? formatDoctorName(query.data.doctor) : '',
    openItem: id => navigation.replace('DoctorReview', { doctorId: id }),
  });

  const openSheet = (nextDecision: Decision): void => {
    approveDoctor.reset();
    setReviewedSubmittedAt(query.data?.submitted_at);
    setDecision(nextDecision);
  };
  const closeSheet = (): void => setDecision(null);
  const submitApproval = (): void =>
    approveDoctor.mutate(
      { submitted_at: reviewedSubmittedAt },
      {
        onSuccess: () => {
          closeSheet();
          finishReview(t('doctor.approve.saved'));
        },
      },
    );

  return (
    <QueryScreen
      title={t('doctor.title')}
      query={query}
      skeleton={<ReviewSkeleton />}
    >
      {item => (
        <Screen
          title={t('doctor.title')}
          offlineMessage={t('offline')}
          onRefresh={query.refetch}
          footer={
            <DoctorActions
              item={item}
              onDecide={openSheet}
              onLeave={leaveItem}
            />
          }
        >
          <DoctorEvidence
            item={item}
            onOpenDoctor={id =>
              navigation.push('DoctorReview', { doctorId: id })
            }
          />
          <ConfirmSheet
            isVisible={decision === 'approve'}
            title={t('doctor.approve.title', {
              doctor: formatDoctorName(item.doctor),
            })}
            message={t('doctor.approve.message')}
            confirmLabel={t('doctor.approve.confirm')}
            isLoading={approveDoctor.isPending}
            error={approveDoctor.error}
            onConfirm={submitApproval}
            onClose={closeSheet}
          />
          <ReasonSheet
            isVisible={decision === 'reject'}
            title={t('doctor.reject.title')}
            message={t('doctor.reject.message', { context: item.doctor.sex })}
            confirmLabel={t('doctor.reject.confirm')}
            presets={REJECTION_PRESETS}
            mutation={rejectDoctor}
            onSaved={() => finishReview(t('doctor.reject.saved'))}
            onClose={closeSheet}
          />
          <ReasonSheet
            isVisible={decision === 'revoke'}
            title={t('doctor.revoke.title')}
            message={describeRevocation(item.upcoming_appointment_count, t)}
            confirmLabel={t('doctor.revoke.confirm')}
            presets={REVOCATION_PRESETS}
            mutation={revokeDoctor}
            onSaved={() => finishReview(t('doctor.revoke.saved'))}
            onClose={closeSheet}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function describeRevocation(
  appointmentCount: number,
  t: TFunction<'staff'>,
): string {
  const message = t('doctor.revoke.message');
  return appointmentCount > 0
    ? `${message} ${t('doctor.revoke.consequences', { appointmentCount })}`
    : message;
}

interface DoctorActionsProps {
  item: Schemas['StaffDoctor'];
  onDecide: (decision: Decision) => void;
  onLeave: () => void;
}

function DoctorActions({
  item,
  onDecide,
  onLeave,
}: DoctorActionsProps): ReactElement {
  const { t } = useTranslation(['staff', 'errors']);
  const isOnline = useIsOnline();
  const user = useCurrentUser();

  if (item.doctor.id === user.id) {
    return <Notice message={t('errors:codes.own_item_review')} />;
  }
  if (item.status === 'verified') {
    return (
      <Button
        variant="dangerOutline"
        label={t('doctor.revoke.action')}
        isDisabled={!isOnline}
        onPress={() => onDecide('revoke')}
      />
    );
  }
  if (item.status !== 'pending_review') {
    return <LeaveItemButton hasNextItem={false} onPress={onLeave} />;
  }
  const isNumberTaken = item.duplicate_doctors.some(
    duplicate => duplicate.is_verified,
  );
  return (
    <>
      {isNumberTaken && (
        <Text variant="caption" color="textMuted" align="center">
          {t('errors:codes.syndicate_number_taken')}
        </Text>
      )}
      <DecisionButtons
        acceptLabel={t('doctor.approve.action')}
        isAcceptDisabled={isNumberTaken}
        onAccept={() => onDecide('approve')}
        onReject={() => onDecide('reject')}
      />
    </>
  );
}
