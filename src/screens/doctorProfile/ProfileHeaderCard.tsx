import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DoctorAvatar } from '../../components/DoctorAvatar';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { useSpecialtyName } from './useSpecialtyName';
import {
  getVerificationState,
  type VerificationState,
} from './verificationState';

const stateTones: Record<VerificationState, Tone> = {
  draft: 'neutral',
  pending_review: 'info',
  verified: 'success',
  rejected: 'danger',
  revoked: 'danger',
};

export function ProfileHeaderCard({
  credentials,
}: {
  credentials: Schemas['Credentials'];
}): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatDoctorName } = useFormatters();
  const { id } = useCurrentUser();
  const specialtyName = useSpecialtyName(credentials.specialty_id);
  const { full_name_ar = '', full_name_en = '', photo_path } = credentials;
  const doctor = { id, full_name_ar, full_name_en, photo_path };
  const state = getVerificationState(credentials);

  return (
    <Card style={styles.card}>
      <DoctorAvatar doctor={doctor} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <Text variant="heading" numberOfLines={2}>
            {full_name_ar || full_name_en
              ? formatDoctorName(doctor)
              : t('welcome')}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {specialtyName ?? t('doctorAccount')}
          </Text>
        </View>
        <Badge tone={stateTones[state]} label={t(`status.${state}.badge`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
