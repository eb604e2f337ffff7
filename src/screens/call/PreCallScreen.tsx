import { useNavigation, StackActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { RootStackParamList, ScreenProps } from '../../routes/types';
import { useAppointment } from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';
import {
  CameraPreview,
  type DeviceSettings,
  MIN_UNSCROLLED_HEIGHT,
} from './CameraPreview';
import { DeviceChecks } from './DeviceChecks';
import { JoinActions } from './JoinActions';
import { PermissionNotice } from './PermissionNotice';
import { PresenceCard } from './PresenceCard';
import { useCameraPreview } from './useCameraPreview';
import { useMediaPermissions } from './useMediaPermissions';

const INITIAL_SETTINGS: DeviceSettings = {
  isMuted: false,
  isCameraOff: false,
  cameraFacing: 'front',
};

/** Checks the camera, the microphone and the connection. Opening it does not join the call. */
export function PreCallScreen({ route }: ScreenProps<'PreCall'>): ReactElement {
  const appointmentId = route.params?.appointmentId;
  return appointmentId ? (
    <AppointmentCheck appointmentId={appointmentId} />
  ) : (
    <PreCallCheck />
  );
}

function AppointmentCheck({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement {
  const { t } = useTranslation('call');
  return (
    <QueryScreen
      title={t('preCall.title')}
      query={useAppointment(appointmentId)}
    >
      {appointment => <PreCallCheck appointment={appointment} />}
    </QueryScreen>
  );
}

function PreCallCheck({
  appointment,
}: {
  appointment?: Schemas['Appointment'];
}): ReactElement {
  const { t } = useTranslation(['call', 'common']);
  const navigation = useNavigation();
  const permissions = useMediaPermissions();
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const hasCamera = permissions?.camera === 'granted';
  const isCameraOff = settings.isCameraOff || !hasCamera;
  const camera = useCameraPreview(isCameraOff ? null : settings.cameraFacing);
  const needsScrolling = useWindowDimensions().height < MIN_UNSCROLLED_HEIGHT;
  const presenceCard = appointment && (
    <PresenceCard appointment={appointment} />
  );

  const join = (appointmentId: string, audioOnly: boolean): void => {
    const params: RootStackParamList['Call'] = {
      ...settings,
      appointmentId,
      audioOnly,
      isCameraOff,
    };
    navigation.dispatch(StackActions.replace('Call', params));
  };

  return (
    <Screen
      title={appointment ? t('preCall.title') : t('preCall.checkTitle')}
      offlineMessage={t('preCall.offline')}
      footer={
        appointment ? (
          <JoinActions
            appointment={appointment}
            permissions={permissions}
            onJoin={audioOnly => join(appointment.id, audioOnly)}
          />
        ) : (
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <PermissionNotice statuses={permissions} />
      <CameraPreview
        camera={camera}
        permissions={permissions}
        settings={settings}
        onChange={changes => setSettings({ ...settings, ...changes })}
      />
      {/* Above the checks, the card is visible without scrolling. */}
      {needsScrolling && presenceCard}
      <DeviceChecks
        camera={camera}
        permissions={permissions}
        settings={settings}
      />
      {!needsScrolling && presenceCard}
    </Screen>
  );
}
