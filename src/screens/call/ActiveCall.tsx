import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { useUnreadMessageCount } from '../../services/api/threads';
import type { Schemas } from '../../services/api/types';
import type { CallSession, CallState } from '../../services/call/types';
import { spacing } from '../../styles/tokens';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallStatusPanel } from './CallStatusPanel';
import { getOppositeFacing } from './ControlButton';
import { LeaveGuard } from './LeaveGuard';
import { MediaNotes } from './MediaNotes';
import { useOtherSide } from './otherSide';
import { SelfView } from './SelfView';

interface ActiveCallProps {
  appointment: Schemas['Appointment'];
  session: CallSession;
  state: CallState;
}

/** Memoized, so that only the deferred `state` renders it. */
export const ActiveCall = memo(function ActiveCall({
  appointment,
  session,
  state,
}: ActiveCallProps): ReactElement {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { call, haptics } = useServices();
  const otherSide = useOtherSide(appointment);
  // The tab bar below the call keeps the count current.
  const unreadMessageCount = useUnreadMessageCount({ refetchOnMount: false });
  const { settings, remoteStream } = state;
  const isConnected = state.status === 'connected';
  const hasRemoteVideo =
    isConnected &&
    remoteStream !== null &&
    !state.isAudioOnly &&
    state.remoteMedia?.video_state === 'active';
  const hasSelfView = state.localMedia.video_state === 'active';

  useEffect(() => {
    if (isConnected) {
      haptics.triggerFeedback('success');
    }
  }, [haptics, isConnected]);

  return (
    <>
      {hasRemoteVideo && (
        <View
          accessible
          role="img"
          aria-label={t('stage.remoteVideo', otherSide.subject)}
          style={StyleSheet.absoluteFill}
        >
          <call.VideoView stream={remoteStream} />
        </View>
      )}
      <CallHeader
        name={otherSide.subject.name}
        connectedAt={state.connectedAt}
        quality={state.quality}
      />
      <View style={styles.stage}>
        {!hasRemoteVideo && (
          <CallStatusPanel appointment={appointment} state={state} />
        )}
        {hasSelfView && (
          <SelfView
            camera={state.camera}
            onFlip={() =>
              session.updateSettings({
                cameraFacing: getOppositeFacing(settings.cameraFacing),
              })
            }
          />
        )}
      </View>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <MediaNotes state={state} otherSide={otherSide} />
        <CallControls
          session={session}
          state={state}
          unreadMessageCount={unreadMessageCount}
          onOpenChat={() =>
            navigation.navigate('Thread', { participantId: otherSide.id })
          }
        />
      </View>
      <LeaveGuard
        rejoinDeadline={appointment.join_closes_at}
        onLeave={() => session.hangUp()}
      />
    </>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
