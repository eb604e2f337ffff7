import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { Schemas } from '../services/api/types';
import { spacing } from '../styles/tokens';
import { DoctorAvatar } from './DoctorAvatar';
import { Icon } from './Icon';
import { Text } from './Text';

interface DoctorSummaryProps {
  doctor: Omit<Schemas['DoctorSummary'], 'years_experience' | 'fee_egp'>;
  /** Follows the specialty on the second line. */
  detail?: string;
  /** A third line. */
  caption?: string;
  /** Moves below the name when both do not fit. */
  trailing?: ReactNode;
}

export function DoctorSummary({
  doctor,
  detail = '',
  caption,
  trailing,
}: DoctorSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDetails, formatDoctorName, selectLocalized } = useFormatters();
  const specialtyName = selectLocalized(
    doctor.specialty.name_ar,
    doctor.specialty.name_en,
  );
  return (
    <View style={styles.summary}>
      <DoctorAvatar doctor={doctor} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <View style={styles.nameRow}>
            <Text variant="heading" style={styles.name}>
              {formatDoctorName(doctor)}
            </Text>
            {doctor.is_verified && (
              <View accessible role="img" aria-label={t('verified')}>
                <Icon name="shield-checkmark" size={16} />
              </View>
            )}
          </View>
          <Text variant="bodySmall" color="textMuted">
            {formatDetails([specialtyName, detail])}
          </Text>
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
