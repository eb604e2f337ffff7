import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import type { CallSettings, CameraState } from '../../services/call/types';
import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import {
  CameraButton,
  ControlButton,
  getOppositeFacing,
  MicrophoneButton,
} from './ControlButton';
import { isDenied, type MediaPermissions } from './useMediaPermissions';

export type DeviceSettings = Pick<
  CallSettings,
  'isMuted' | 'isCameraOff' | 'cameraFacing'
>;

// The preview takes the height that the checks and the join buttons leave.
const RESERVED_HEIGHT = 540;
const MIN_PREVIEW_HEIGHT = 176;
/** The pre-call check scrolls in a window shorter than this. */
export const MIN_UNSCROLLED_HEIGHT = RESERVED_HEIGHT + MIN_PREVIEW_HEIGHT;

interface CameraPreviewProps {
  camera: CameraState;
  permissions: MediaPermissions | null;
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
}

export function CameraPreview({
  camera,
  permissions,
  settings,
  onChange,
}: CameraPreviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('call');
  const { VideoView } = useServices().call;
  const { height } = useWindowDimensions();
  const hasCamera = permissions?.camera === 'granted';

  const getPlaceholder = (): string | null => {
    if (isDenied(permissions?.camera)) {
      return t('preCall.previewDenied');
    }
    if (camera.status === 'failed' || permissions?.camera === 'unavailable') {
      return t('preCall.previewFailed');
    }
    return settings.isCameraOff ? t('preCall.previewOff') : null;
  };
  const placeholder = getPlaceholder();

  return (
    <View
      style={[
        styles.preview,
        !isDenied(permissions?.camera) && {
          minHeight: Math.max(MIN_PREVIEW_HEIGHT, height - RESERVED_HEIGHT),
        },
      ]}
    >
      {camera.status === 'open' && (
        <View
          accessible
          role="img"
          aria-label={t('preCall.preview')}
          style={styles.video}
        >
          <VideoView
            stream={camera.stream}
            isMirrored={camera.facing === 'front'}
          />
        </View>
      )}
      {placeholder && (
        <View style={styles.placeholder}>
          <Icon name="videocam-off-outline" size={32} color="onCall" />
          <Text variant="label" color="onCall" align="center">
            {placeholder}
          </Text>
        </View>
      )}
      <View style={styles.controls}>
        <MicrophoneButton
          isOff={settings.isMuted}
          isDisabled={permissions?.microphone !== 'granted'}
          onPress={() => onChange({ isMuted: !settings.isMuted })}
        />
        <CameraButton
          isOff={settings.isCameraOff}
          isDisabled={!hasCamera}
          onPress={() => onChange({ isCameraOff: !settings.isCameraOff })}
        />
        <ControlButton
          icon="camera-reverse"
          label={t('controls.flipCamera')}
          isDisabled={!hasCamera || settings.isCameraOff}
          onPress={() =>
            onChange({ cameraFacing: getOppositeFacing(settings.cameraFacing) })
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.callSurface,
  },
  video: { position: 'absolute', inset: 0 },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
}));
