import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import type { Schemas } from '../services/api/types';
import { spacing } from '../styles/tokens';
import { DoctorAvatar } from './DoctorAvatar';
import { Icon } from './Icon';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00A0';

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
  const { formatDetails, selectLocalized } = useFormatters();
  const specialtyName = selectLocalized(
    doctor.specialty.name_ar,
    doctor.specialty.name_en,
  );
  return (
    <View style={styles.summary}>
      <DoctorAvatar doctor={doctor} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <DoctorName doctor={doctor} />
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

/** The shield is a glyph of the name's paragraph, so it follows the last word when the name wraps. */
function DoctorName({
  doctor,
}: Pick<DoctorSummaryProps, 'doctor'>): ReactElement {
  const { t } = useTranslation();
  const { formatDoctorName, formatList } = useFormatters();
  const name = formatDoctorName(doctor);
  if (!doctor.is_verified) {
    return <Text variant="heading">{name}</Text>;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={formatList([name, t('verified')])}
    >
      <Text variant="heading">
        <Text variant="heading">{name}</Text>
        {NO_BREAK_SPACE}
        <Icon name="shield-checkmark" size={16} />
      </Text>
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
});
