import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DoctorSummary } from '../../components/DoctorSummary';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';

type Outcome = Schemas['Outcome'];

/** A signed outcome in a list. A press opens it. */
export const OutcomeCard = memo(function OutcomeCard({
  outcome,
}: {
  outcome: Outcome;
}): ReactElement {
  const { t } = useTranslation('record');
  const { formatDate, formatDetails } = useFormatters();
  const navigation = useNavigation();
  const isSuperseded = outcome.superseded_by_outcome_id !== undefined;
  const count = outcome.prescriptions.length;

  return (
    <Card
      onPress={() => navigation.navigate('Outcome', { outcomeId: outcome.id })}
    >
      <DoctorSummary
        doctor={{ ...outcome.doctor, is_verified: true }}
        trailing={<VersionBadge outcome={outcome} />}
      />
      <Divider />
      <View style={styles.summary}>
        <View style={styles.lines}>
          <Text
            variant="heading"
            color={isSuperseded ? 'textMuted' : 'text'}
            direction="content"
            align="start"
            numberOfLines={2}
          >
            {outcome.diagnosis}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {formatDetails([
              formatDate(outcome.visit_starts_at),
              count > 0 ? t('prescriptionCount', { count }) : '',
            ])}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Card>
  );
});

function VersionBadge({ outcome }: { outcome: Outcome }): ReactElement | null {
  const { t } = useTranslation('record');
  if (outcome.superseded_by_outcome_id !== undefined) {
    return <Badge tone="warning" label={t('outcome.superseded')} />;
  }
  if (outcome.corrects_outcome_id !== undefined) {
    return <Badge tone="info" label={t('outcome.correction')} />;
  }
  return null;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
