import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';

interface BookingTermsProps {
  doctor: Schemas['Doctor'];
  canChangeLater: boolean;
}

/** What confirming commits the patient to. */
export function BookingTerms({
  doctor,
  canChangeLater,
}: BookingTermsProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { formatDoctorName } = useFormatters();
  return (
    <Card>
      <Term icon="wallet-outline" text={t('terms.payment')} />
      {canChangeLater && (
        <Term icon="swap-horizontal-outline" text={t('terms.change')} />
      )}
      <Term
        icon="lock-closed-outline"
        text={t('terms.recordAccess', {
          doctor: formatDoctorName(doctor),
          context: doctor.sex,
        })}
      />
      <Term icon="call-outline" text={t('common:emergency')} />
    </Card>
  );
}

function Term({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.term}>
      <Icon name={icon} />
      <Text variant="bodySmall" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
