import { StackActions, useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { QueryFallbackScreen } from '../../components/QueryScreen';
import { useObservable } from '../../contexts/useObservable';
import type { ScreenProps } from '../../routes/types';
import { useAppointment } from '../../services/api/appointments';
import type { Schemas } from '../../services/api/types';
import {
  type CallSession,
  type CallSettings,
  isFinalStatus,
} from '../../services/call/types';
import { darkColors } from '../../styles/colors';
import { ColorSchemeContext } from '../../styles/theme';
import { ActiveCall } from './ActiveCall';
import { EndedCall } from './EndedCall';
import { useOtherSide } from './otherSide';
import { useCallSession } from './useCallSession';

export function CallScreen({
  route: { params },
}: ScreenProps<'Call'>): ReactElement {
  const { t } = useTranslation('call');
  // The pre-call check has just loaded it.
  const query = useAppointment(params.appointmentId, { refetchOnMount: false });
  const [attemptCount, setAttemptCount] = useState(1);
  const [settings, setSettings] = useState<CallSettings>({
    isAudioOnly: params.audioOnly,
    isMuted: params.isMuted ?? false,
    isCameraOff: params.isCameraOff ?? false,
    cameraFacing: params.cameraFacing ?? 'front',
    isSpeakerOn: true,
  });

  const rejoin = (nextSettings: CallSettings): void => {
    setSettings(nextSettings);
    setAttemptCount(attemptCount + 1);
  };

  if (query.data === undefined) {
    return <QueryFallbackScreen title={t('stage.joining')} query={query} />;
  }
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        <FocusedStatusBar isOnDarkBackground />
        <CallAttempt
          key={attemptCount}
          appointment={query.data}
          settings={settings}
          onRejoin={rejoin}
        />
      </View>
    </ColorSchemeContext>
  );
}

interface CallProps {
  appointment: Schemas['Appointment'];
  onRejoin: (settings: CallSettings) => void;
}

function CallAttempt({
  settings,
  ...props
}: CallProps & { settings: CallSettings }): ReactElement | null {
  const role = useOtherSide(props.appointment).isDoctor ? 'patient' : 'doctor';
  const session = useCallSession(props.appointment.id, role, settings);
  return session && <CallContent {...props} session={session} />;
}

function CallContent({
  appointment,
  session,
  onRejoin,
}: CallProps & { session: CallSession }): ReactElement | null {
  const navigation = useNavigation();
  // Deferred, a render yields to the signal that the same event is about to send.
  const state = useDeferredValue(useObservable(session.state));
  const isPatient = useOtherSide(appointment).isDoctor;
  // The doctor's next step, completing the visit or recording a no-show, is on the Visit screen.
  const isReturningToVisit = !isPatient && state.status === 'hungUp';

  const openAppointment = useCallback(
    () =>
      navigation.dispatch(
        StackActions.popTo(isPatient ? 'AppointmentDetail' : 'Visit', {
          appointmentId: appointment.id,
        }),
      ),
    [navigation, isPatient, appointment.id],
  );

  useEffect(() => {
    if (isReturningToVisit) {
      openAppointment();
    }
  }, [isReturningToVisit, openAppointment]);

  if (!isFinalStatus(state.status)) {
    return (
      <ActiveCall appointment={appointment} session={session} state={state} />
    );
  }
  return isReturningToVisit ? null : (
    <EndedCall
      appointment={appointment}
      status={state.status}
      state={state}
      onRejoin={isAudioOnly => onRejoin({ ...state.settings, isAudioOnly })}
      onExit={openAppointment}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.surface },
});
