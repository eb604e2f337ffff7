import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import type { CameraFacing } from '../../services/call/types';
import type { ColorName } from '../../styles/colors';
import { sizes } from '../../styles/tokens';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Inverts the colors, to show that something is switched off. */
  isOff?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  backgroundColor?: ColorName;
}

/** A round button over video. */
export function ControlButton({
  isOff = false,
  backgroundColor = 'callControl',
  onPress,
  ...props
}: ControlButtonProps): ReactElement {
  const { haptics } = useServices();
  return (
    <IconButton
      {...props}
      color={isOff ? 'callBackground' : 'onCall'}
      backgroundColor={isOff ? 'onCall' : backgroundColor}
      onPress={() => {
        haptics.triggerFeedback('selection');
        onPress();
      }}
      style={styles.button}
    />
  );
}

interface DeviceButtonProps {
  isOff: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function MicrophoneButton(props: DeviceButtonProps): ReactElement {
  const { t } = useTranslation('call');
  return props.isOff ? (
    <ControlButton {...props} icon="mic-off" label={t('controls.unmute')} />
  ) : (
    <ControlButton {...props} icon="mic" label={t('controls.mute')} />
  );
}

export function CameraButton(props: DeviceButtonProps): ReactElement {
  const { t } = useTranslation('call');
  return props.isOff ? (
    <ControlButton
      {...props}
      icon="videocam-off"
      label={t('controls.cameraOn')}
    />
  ) : (
    <ControlButton {...props} icon="videocam" label={t('controls.cameraOff')} />
  );
}

export function getOppositeFacing(facing: CameraFacing): CameraFacing {
  return facing === 'front' ? 'back' : 'front';
}

const styles = StyleSheet.create({
  button: { width: sizes.button, height: sizes.button },
});
