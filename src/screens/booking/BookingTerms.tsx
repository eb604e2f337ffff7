import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import {
  isTooCloseToChange,
  predictHoldDeadline,
} from '../../utils/appointment';

interface BookingTermsProps {
  doctor: Schemas['Doctor'];
  startsAt: string;
  now: number;
}

/** What confirming commits the patient to. */
export function BookingTerms({
  doctor,
  startsAt,
  now,
}: BookingTermsProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { formatDoctorName, formatInlineDateTime } = useFormatters();
  return (
    <Card>
      <Term
        icon="wallet-outline"
        text={t('terms.payment', {
          deadline: formatInlineDateTime(
            predictHoldDeadline(startsAt, now),
            now,
          ),
        })}
      />
      {!isTooCloseToChange(startsAt, now) && (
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
