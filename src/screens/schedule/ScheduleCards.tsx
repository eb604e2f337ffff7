import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { JoinVisitButton } from './JoinVisitButton';
import { PatientHeader, VisitBadge } from './PatientHeader';

interface Props {
  appointment: Schemas['Appointment'];
}

export function FeaturedVisitCard({ appointment }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card isHighlighted>
      <PatientHeader
        appointment={appointment}
        detail={formatTime(appointment.starts_at)}
      />
      <Text variant="bodySmall" direction="content" numberOfLines={3}>
        {appointment.reason || t('noReason')}
      </Text>
      <ButtonRow>
        <JoinVisitButton appointment={appointment} size="compact" />
        <Button
          variant="outline"
          size="compact"
          label={t('openVisit')}
          onPress={() =>
            navigation.navigate('Visit', { appointmentId: appointment.id })
          }
        />
      </ButtonRow>
    </Card>
  );
}

export const VisitCard = memo(function VisitCard({
  appointment,
}: Props): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatTime } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('Visit', { appointmentId: appointment.id })
      }
    >
      <Text variant="label" color="primary" style={styles.time}>
        {formatTime(appointment.starts_at)}
      </Text>
      <View style={styles.content}>
        <View style={styles.lines}>
          <Text variant="heading" numberOfLines={2}>
            {appointment.patient.full_name || t('common:deletedUser')}
          </Text>
          <Text
            variant="bodySmall"
            color="textMuted"
            direction="content"
            align="start"
            numberOfLines={1}
          >
            {appointment.reason || t('noReason')}
          </Text>
        </View>
        <VisitBadge appointment={appointment} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  time: { minWidth: 60 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { flexGrow: 1, flexBasis: 120 },
});
