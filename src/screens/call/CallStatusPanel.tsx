import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Text } from '../../components/Text';
import { useDeviceNow } from '../../contexts/useDeviceNow';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import type { CallState } from '../../services/call/types';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { SECOND_MS } from '../../utils/time';
import { OtherSideAvatar, useOtherSide } from './otherSide';

const AVATAR_SIZE = 80;

const REMOTE_VIDEO_KEYS = {
  disabled: 'cameraOff',
  paused: 'cameraPaused',
  suspended: 'videoSuspended',
} as const;

interface CallStatusPanelProps {
  appointment: Schemas['Appointment'];
  state: CallState;
}

interface StatusText {
  title: string;
  hint?: string;
  isBusy?: boolean;
}

/** Stands in for the other side's video, and says why there is none. */
export function CallStatusPanel({
  appointment,
  state,
}: CallStatusPanelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, hint, isBusy } = useStatusText(appointment, state);
  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      {!state.isAudioOnlySuggested && (
        <View style={styles.halo}>
          <OtherSideAvatar appointment={appointment} size={AVATAR_SIZE} />
        </View>
      )}
      <Text aria-live="polite" variant="title" color="onCall" align="center">
        {title}
      </Text>
      {hint && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {hint}
        </Text>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
    </ScrollView>
  );
}

function useStatusText(
  appointment: Schemas['Appointment'],
  state: CallState,
): StatusText {
  const { t } = useTranslation('call');
  const { formatTime } = useFormatters();
  const { isDoctor, subject } = useOtherSide(appointment);
  const now = useDeviceNow();

  const getWaitingHint = (): string => {
    if (
      isDoctor ? appointment.doctor_joined_at : appointment.patient_joined_at
    ) {
      return t('stage.waitingHint');
    }
    return isDoctor
      ? t('stage.waitingForDoctorHint', subject)
      : t('stage.waitingForPatientHint', {
          ...subject,
          time: formatTime(appointment.no_show_opens_at),
        });
  };

  const getConnectedText = (): StatusText => {
    if (state.isAudioOnly) {
      return {
        title: t('stage.audioOnly'),
        hint: state.settings.isAudioOnly
          ? t('stage.audioOnlyHint')
          : t('stage.otherAudioOnlyHint', subject),
      };
    }
    const videoState = state.remoteMedia?.video_state ?? 'active';
    const key =
      REMOTE_VIDEO_KEYS[videoState === 'active' ? 'disabled' : videoState];
    return { title: t(`stage.${key}`), hint: t(`stage.${key}Hint`, subject) };
  };

  switch (state.status) {
    case 'connected':
      return getConnectedText();
    case 'waiting':
      return state.hasOtherSideLeft
        ? {
            title: t('stage.left', subject),
            hint: t('stage.leftHint', subject),
          }
        : { title: t('stage.waiting', subject), hint: getWaitingHint() };
    case 'connecting':
      return { title: t('stage.connecting', subject), isBusy: true };
    case 'reconnecting': {
      const count = Math.max(
        0,
        Math.floor(((state.reconnectDeadline ?? now) - now) / SECOND_MS),
      );
      return {
        title: t('stage.reconnecting'),
        hint: t('stage.reconnectingHint', { count }),
        isBusy: true,
      };
    }
    default:
      return { title: t('stage.joining'), isBusy: true };
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  halo: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: AVATAR_SIZE / 4 + spacing.sm,
    borderWidth: 2,
    borderColor: colors.callSurface,
  },
}));
