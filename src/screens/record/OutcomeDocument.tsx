import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatSigningTime } from './outcomeText';

/** The read-only content of an outcome, as the patient sees it. Empty sections are left out. */
export function OutcomeDocument({
  outcome,
}: {
  outcome: Schemas['Outcome'];
}): ReactElement {
  const { t } = useTranslation('record');
  const formatters = useFormatters();

  return (
    <>
      <Card>
        <DoctorSummary
          doctor={{ ...outcome.doctor, is_verified: true }}
          caption={`${t('outcome.syndicateNumber')} ${formatters.formatDigits(outcome.doctor.syndicate_no)}`}
        />
        {outcome.signed_at !== undefined && (
          <Notice
            tone="success"
            icon="lock-closed"
            message={formatSigningTime(outcome.signed_at, t, formatters)}
          />
        )}
      </Card>
      <TitledCard icon="pulse-outline" title={t('outcome.diagnosis')}>
        <Text variant="heading" direction="content" align="start" selectable>
          {outcome.diagnosis}
        </Text>
      </TitledCard>
      {outcome.prescriptions.length > 0 && (
        <TitledCard icon="medkit-outline" title={t('outcome.prescriptions')}>
          {outcome.prescriptions.map((prescription, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <PrescriptionRow prescription={prescription} />
            </Fragment>
          ))}
        </TitledCard>
      )}
      {outcome.advice !== '' && (
        <TitledCard icon="bulb-outline" title={t('outcome.advice')}>
          <Text direction="content" selectable>
            {outcome.advice}
          </Text>
        </TitledCard>
      )}
      {outcome.follow_up !== '' && (
        <TitledCard icon="repeat-outline" title={t('outcome.followUp')}>
          <Text direction="content" selectable>
            {outcome.follow_up}
          </Text>
        </TitledCard>
      )}
      <Card>
        <InfoRow
          icon="person-outline"
          label={t('outcome.patient')}
          value={outcome.patient_name}
        />
        <InfoRow
          icon="gift-outline"
          label={t('outcome.birthDate')}
          value={formatters.formatDate(outcome.patient_birth_date)}
        />
        <InfoRow
          icon="calendar-outline"
          label={t('outcome.visit')}
          value={formatters.formatDate(outcome.visit_starts_at)}
        />
      </Card>
    </>
  );
}

function PrescriptionRow({
  prescription,
}: {
  prescription: Schemas['Prescription'];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.prescription}>
      <View style={styles.prescriptionLines}>
        <Text variant="heading" direction="content" align="start" selectable>
          {prescription.drug}
        </Text>
        {prescription.dose !== '' && (
          <Text
            variant="bodySmall"
            color="textMuted"
            direction="content"
            align="start"
          >
            {prescription.dose}
          </Text>
        )}
      </View>
      {prescription.duration !== '' && (
        <View style={styles.duration}>
          <Text
            variant="label"
            color="primary"
            direction="content"
            align="center"
          >
            {prescription.duration}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prescription: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  prescriptionLines: { flex: 1 },
  duration: {
    maxWidth: '45%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryTint,
  },
}));
