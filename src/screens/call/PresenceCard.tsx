import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useServerNow } from '../../contexts/ApiContext';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { getJoinState } from '../../utils/appointment';
import { OtherSideAvatar, useOtherSide } from './otherSide';

/** Says whether the other side is already in the call, while it can be joined. */
export function PresenceCard({
  appointment,
}: {
  appointment: Schemas['Appointment'];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const { subject } = useOtherSide(appointment);
  const isWaiting = appointment.is_other_side_in_call;
  const isJoinOpen = getJoinState(appointment, useServerNow()) === 'open';
  if (!isJoinOpen) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.card, isWaiting && styles.waiting]}>
      <OtherSideAvatar appointment={appointment} size={36} />
      <Text
        variant="label"
        color={isWaiting ? 'primary' : 'textMuted'}
        style={styles.text}
      >
        {isWaiting
          ? t('preCall.otherWaiting', subject)
          : t('preCall.otherNotYet', subject)}
      </Text>
      {isWaiting && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  waiting: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
  dot: {
    width: 10,
    height: 10,
    marginEnd: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
}));
