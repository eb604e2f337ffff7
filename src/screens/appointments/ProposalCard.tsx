import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DoctorAvatar } from '../../components/DoctorAvatar';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useAnswerReassignment,
  type ReassignmentAnswer,
} from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';

/** The open proposal of another doctor. A refused answer stays visible after the proposal has closed. */
export function ProposalCard({
  appointment,
}: {
  appointment: Schemas['Appointment'];
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('appointments');
  const { formatDoctorName } = useFormatters();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isStacked = useIsLargeText();
  const mutation = useAnswerReassignment();
  const { reassignment } = appointment;

  if (!reassignment) {
    return <ErrorNotice error={mutation.error} />;
  }

  const proposedDoctor = reassignment.to_doctor;
  const doctorName = formatDoctorName(proposedDoctor);
  const pendingAnswer = mutation.isPending ? mutation.variables.answer : null;

  const sendAnswer = (answer: ReassignmentAnswer['answer']): void =>
    mutation.mutate(
      { reassignmentId: reassignment.id, answer },
      {
        onSuccess: () => {
          haptics.triggerFeedback('success');
          showToast(
            answer === 'accept'
              ? t('proposal.accepted', { doctor: doctorName })
              : t('proposal.declined'),
          );
        },
      },
    );

  // The notice comes first, so it stays mounted and is announced once when the proposal closes.
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Card isHighlighted>
        <Text role="heading" variant="heading">
          {t('proposal.title')}
        </Text>
        <View style={[styles.comparison, !isStacked && styles.sideBySide]}>
          <ComparedDoctor
            label={t('proposal.current')}
            doctor={appointment.doctor}
          />
          <View style={styles.arrow}>
            <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} size={18} />
          </View>
          <ComparedDoctor
            label={t('proposal.proposed')}
            doctor={proposedDoctor}
            isProposed
          />
        </View>
        <Text variant="bodySmall" color="textMuted">
          {t('proposal.message', {
            doctor: doctorName,
            context: proposedDoctor.sex,
          })}
        </Text>
        <ButtonRow>
          <Button
            label={t('proposal.accept')}
            size="compact"
            isLoading={pendingAnswer === 'accept'}
            isDisabled={!isOnline || mutation.isPending}
            onPress={() => sendAnswer('accept')}
          />
          <Button
            label={t('proposal.decline')}
            variant="outline"
            size="compact"
            isLoading={pendingAnswer === 'decline'}
            isDisabled={!isOnline || mutation.isPending}
            onPress={() => sendAnswer('decline')}
          />
        </ButtonRow>
      </Card>
    </>
  );
}

interface ComparedDoctorProps {
  label: string;
  doctor: Schemas['DoctorSummary'];
  isProposed?: boolean;
}

function ComparedDoctor({
  label,
  doctor,
  isProposed,
}: ComparedDoctorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('appointments');
  const { formatDoctorName, formatYears, selectLocalized } = useFormatters();
  const isStacked = useIsLargeText();
  return (
    <View
      accessible
      style={[
        styles.doctor,
        !isStacked && styles.column,
        isProposed && styles.proposedDoctor,
      ]}
    >
      <Text
        variant="captionBold"
        color={isProposed ? 'primary' : 'textMuted'}
        align="center"
      >
        {label}
      </Text>
      <DoctorAvatar doctor={doctor} />
      <Text variant="labelBold" align="center">
        {formatDoctorName(doctor)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {selectLocalized(doctor.specialty.name_ar, doctor.specialty.name_en)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('proposal.experience', {
          years: formatYears(doctor.years_experience),
        })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  comparison: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  arrow: { alignSelf: 'center' },
  column: { flex: 1 },
  doctor: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  proposedDoctor: { borderColor: colors.accent },
}));
