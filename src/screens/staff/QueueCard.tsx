import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { sizes, spacing } from '../../styles/tokens';

interface QueueCardProps {
  appointment: Schemas['StaffAppointment'];
  amountEgp?: number;
  /** Rows under the patient's name. */
  children: ReactNode;
  badges: ReactNode;
  onPress: () => void;
}

/** A payment, refund or appointment in a list, headed by its patient and reference. */
export function QueueCard({
  appointment,
  amountEgp,
  children,
  badges,
  onPress,
}: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <Avatar name={appointment.patient_name} size={sizes.touchTarget} />
        <View style={styles.lines}>
          <Text variant="heading">
            {appointment.patient_name || t('deletedUser')}
          </Text>
          <Text variant="caption" color="textMuted" direction="ltr">
            {appointment.reference}
          </Text>
        </View>
        {amountEgp !== undefined && (
          <Text variant="heading" color="primary">
            {formatMoney(amountEgp)}
          </Text>
        )}
      </View>
      <View style={styles.details}>{children}</View>
      <Divider />
      <BadgeRow>{badges}</BadgeRow>
    </Card>
  );
}

/** The last row of a pressable card: its badges and a chevron. */
export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.badges}>{children}</View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  details: { gap: spacing.xs },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
