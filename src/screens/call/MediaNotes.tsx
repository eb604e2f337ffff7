import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { CallState } from '../../services/call/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { OtherSide } from './otherSide';

interface MediaNotesProps {
  state: CallState;
  otherSide: OtherSide;
}

/** Short notes on why someone cannot be heard or seen. */
export function MediaNotes({
  state,
  otherSide,
}: MediaNotesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  return (
    <View aria-live="polite" style={styles.notes}>
      {state.status === 'connected' && state.remoteMedia?.is_muted && (
        <Note icon="mic-off" text={t('stage.otherMuted', otherSide.subject)} />
      )}
      {state.settings.isMuted && (
        <Note icon="mic-off" text={t('stage.selfMuted')} />
      )}
      {state.camera.status === 'failed' && (
        <Note icon="videocam-off" text={t('stage.selfCameraFailed')} />
      )}
      {state.localMedia.video_state === 'suspended' &&
        !state.isAudioOnlySuggested && (
          <Note icon="pause" text={t('stage.selfSuspended')} />
        )}
    </View>
  );
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color="warning" />
      <Text variant="captionBold" color="warning" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
