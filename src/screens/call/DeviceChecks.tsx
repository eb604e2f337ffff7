import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../contexts/ApiContext';
import { useServices } from '../../contexts/ServicesContext';
import { useConnectionCheck } from '../../services/api/calls';
import type { CameraState } from '../../services/call/types';
import type { PermissionStatus } from '../../services/device/permissions';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { DeviceSettings } from './CameraPreview';
import { qualityColors, SignalBars } from './SignalBars';
import { isDenied, type MediaPermissions } from './useMediaPermissions';

const RESULTS = {
  checking: { color: 'textMuted', icon: null },
  cameraReady: { color: 'success', icon: 'checkmark-circle' },
  microphoneReady: { color: 'success', icon: 'checkmark-circle' },
  cameraOff: { color: 'textMuted', icon: 'remove-circle' },
  muted: { color: 'textMuted', icon: 'remove-circle' },
  denied: { color: 'danger', icon: 'close-circle' },
  unavailable: { color: 'danger', icon: 'close-circle' },
  unreachable: { color: 'danger', icon: 'close-circle' },
} as const satisfies Record<
  string,
  { color: ColorName; icon: IconName | null }
>;

type CheckResult = keyof typeof RESULTS;

const CAMERA_RESULTS: Record<CameraState['status'], CheckResult> = {
  open: 'cameraReady',
  closed: 'checking',
  failed: 'unavailable',
};

interface DeviceChecksProps {
  camera: CameraState;
  permissions: MediaPermissions | null;
  settings: DeviceSettings;
}

/** The camera, microphone and connection rows, with advice when the connection is weak. */
export function DeviceChecks({
  camera,
  permissions,
  settings,
}: DeviceChecksProps): ReactElement {
  const { t } = useTranslation('call');
  const { connectivity } = useServices();
  const { data, isError, isFetching, refetch } = useConnectionCheck();
  const isOnline = useIsOnline();
  const rating = isError || isFetching || !isOnline ? undefined : data;

  useEffect(
    () => connectivity.subscribe(() => void refetch({ cancelRefetch: false })),
    [connectivity, refetch],
  );

  const cameraResult = settings.isCameraOff
    ? 'cameraOff'
    : CAMERA_RESULTS[camera.status];
  const microphoneResult = settings.isMuted ? 'muted' : 'microphoneReady';

  return (
    <>
      <Card>
        <CheckRow
          icon="videocam-outline"
          label={t('devices.camera')}
          result={findPermissionResult(permissions?.camera) ?? cameraResult}
        />
        <Divider />
        <CheckRow
          icon="mic-outline"
          label={t('devices.microphone')}
          result={
            findPermissionResult(permissions?.microphone) ?? microphoneResult
          }
        />
        <Divider />
        {rating ? (
          <InfoRow
            icon="wifi"
            label={t('devices.connection')}
            value={t(`quality.${rating}`)}
            valueColor={qualityColors[rating]}
            trailing={<SignalBars rating={rating} />}
          />
        ) : (
          <CheckRow
            icon="wifi"
            label={t('devices.connection')}
            result={isFetching ? 'checking' : 'unreachable'}
          />
        )}
      </Card>
      {(rating === 'poor' || (isError && !isFetching && isOnline)) && (
        <Notice
          tone="warning"
          message={
            isError ? t('preCall.unreachable') : t('preCall.weakConnection')
          }
          action={{
            label: t('preCall.checkAgain'),
            onPress: () => void refetch(),
          }}
        />
      )}
    </>
  );
}

/** Null when the permission is granted. */
function findPermissionResult(
  status: PermissionStatus | undefined,
): CheckResult | null {
  if (status === undefined) {
    return 'checking';
  }
  if (status === 'unavailable') {
    return 'unavailable';
  }
  return isDenied(status) ? 'denied' : null;
}

interface CheckRowProps {
  icon: IconName;
  label: string;
  result: CheckResult;
}

function CheckRow({ icon, label, result }: CheckRowProps): ReactElement {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const { color, icon: resultIcon } = RESULTS[result];
  return (
    <InfoRow
      icon={icon}
      label={label}
      value={t(`devices.${result}`)}
      valueColor={color}
      trailing={
        resultIcon ? (
          <Icon name={resultIcon} color={color} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )
      }
    />
  );
}
