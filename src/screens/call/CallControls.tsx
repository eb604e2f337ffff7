import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import type { CallSession, CallState } from '../../services/call/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AudioOnlySuggestion } from './AudioOnlySuggestion';
import { CameraButton, ControlButton, MicrophoneButton } from './ControlButton';

interface CallControlsProps {
  session: CallSession;
  state: CallState;
  unreadMessageCount: number;
  onOpenChat: () => void;
}

export function CallControls({
  session,
  state,
  unreadMessageCount,
  onOpenChat,
}: CallControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const { permissions } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { settings } = state;
  const isCameraOff = settings.isCameraOff || state.isAudioOnly;
  const isAudioOnlyByOtherSide = state.isAudioOnly && !settings.isAudioOnly;

  const turnCameraOn = async (): Promise<void> => {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      session.updateSettings({ isCameraOff: false, isAudioOnly: false });
    } else {
      setIsCameraDenied(true);
    }
  };

  return (
    <>
      {state.isAudioOnlySuggested ? (
        <AudioOnlySuggestion
          onAccept={() => session.updateSettings({ isAudioOnly: true })}
          onDismiss={() => session.dismissAudioOnlySuggestion()}
        />
      ) : (
        !isAudioOnlyByOtherSide && (
          <Touchable
            onPress={() =>
              session.updateSettings({ isAudioOnly: !settings.isAudioOnly })
            }
            style={styles.modeButton}
          >
            <Icon
              name={
                settings.isAudioOnly ? 'videocam-outline' : 'headset-outline'
              }
              size={18}
              color="onCall"
            />
            <Text variant="label" color="onCall" style={styles.modeLabel}>
              {settings.isAudioOnly
                ? t('controls.backToVideo')
                : t('controls.audioOnly')}
            </Text>
          </Touchable>
        )
      )}
      <View style={styles.bar}>
        <MicrophoneButton
          isOff={settings.isMuted}
          onPress={() => session.updateSettings({ isMuted: !settings.isMuted })}
        />
        <CameraButton
          isOff={isCameraOff}
          isDisabled={isAudioOnlyByOtherSide}
          onPress={() =>
            isCameraOff
              ? void turnCameraOn()
              : session.updateSettings({ isCameraOff: true })
          }
        />
        <ControlButton
          icon={settings.isSpeakerOn ? 'volume-high' : 'ear'}
          label={
            settings.isSpeakerOn
              ? t('controls.speakerOff')
              : t('controls.speakerOn')
          }
          isOff={!settings.isSpeakerOn}
          onPress={() =>
            session.updateSettings({ isSpeakerOn: !settings.isSpeakerOn })
          }
        />
        <ControlButton
          icon="chatbubble"
          label={t('controls.chat')}
          badgeCount={unreadMessageCount}
          onPress={onOpenChat}
        />
        <View style={styles.hangUp}>
          <ControlButton
            icon="call"
            label={t('controls.hangUp')}
            backgroundColor="hangUp"
            onPress={() => session.hangUp()}
          />
        </View>
      </View>
      <ConfirmSheet
        isVisible={isCameraDenied}
        title={t('permission.cameraTitle')}
        message={t('permission.inCallMessage')}
        confirmLabel={t('permission.openSettings')}
        onConfirm={() => {
          setIsCameraDenied(false);
          void permissions.openSettings();
        }}
        onClose={() => setIsCameraDenied(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.callBackground,
  },
  // Ionicons has no hang-up glyph, so the handset is turned face down.
  hangUp: { transform: [{ rotate: '135deg' }] },
  modeButton: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.callBackground,
  },
  modeLabel: { flexShrink: 1 },
}));
