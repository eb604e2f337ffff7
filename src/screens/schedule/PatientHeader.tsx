import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentStatusBadge } from '../../components/AppointmentStatusBadge';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import {
  hasReportedAbsence,
  isPatientWaiting,
  needsOutcome,
} from './visitRules';

type Appointment = Schemas['Appointment'];

/** The patient's avatar, name, sex and age, with the visit's badge. */
export function PatientHeader({
  appointment,
  detail = '',
}: {
  appointment: Appointment;
  detail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDetails, formatList, formatYears } = useFormatters();
  const { id, full_name, sex, age } = appointment.patient;
  const description =
    sex && age !== undefined
      ? formatList([t(`sex.${sex}`), formatYears(age)])
      : '';

  return (
    <View style={styles.header}>
      <Avatar id={id} name={full_name} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <Text variant="heading">{full_name || t('deletedUser')}</Text>
          <Text variant="bodySmall" color="textMuted">
            {formatDetails([description, detail])}
          </Text>
        </View>
        <VisitBadge appointment={appointment} />
      </View>
    </View>
  );
}

export function VisitBadge({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation('schedule');
  if (isPatientWaiting(appointment)) {
    return <Badge tone="success" label={t('waiting')} />;
  }
  if (hasReportedAbsence(appointment)) {
    return <Badge tone="warning" label={t('absent')} />;
  }
  if (needsOutcome(appointment)) {
    return <Badge tone="warning" label={t('unsigned')} />;
  }
  return <AppointmentStatusBadge status={appointment.status} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { flexShrink: 1 },
});
