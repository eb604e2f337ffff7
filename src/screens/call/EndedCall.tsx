import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useServerNow } from '../../contexts/ApiContext';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { Schemas } from '../../services/api/types';
import type { CallState, FinalCallStatus } from '../../services/call/types';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { getJoinState } from '../../utils/appointment';

const APPEARANCES: Record<FinalCallStatus, { icon: IconName; tone: Tone }> = {
  hungUp: { icon: 'call-outline', tone: 'primary' },
  visitClosed: { icon: 'calendar-outline', tone: 'primary' },
  replaced: { icon: 'phone-portrait-outline', tone: 'info' },
  superseded: { icon: 'swap-horizontal-outline', tone: 'info' },
  dropped: { icon: 'cloud-offline-outline', tone: 'warning' },
  joinFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  microphoneFailed: { icon: 'mic-off-outline', tone: 'danger' },
};

const FAILURES: FinalCallStatus[] = [
  'dropped',
  'joinFailed',
  'microphoneFailed',
];

interface EndedCallProps {
  appointment: Schemas['Appointment'];
  status: FinalCallStatus;
  state: CallState;
  onRejoin: (isAudioOnly: boolean) => void;
  onExit: () => void;
}

/** Says why the call ended, and offers the way back into it. */
export function EndedCall({
  appointment,
  status,
  state,
  onRejoin,
  onExit,
}: EndedCallProps): ReactElement {
  const { t } = useTranslation('call');
  const getErrorMessage = useErrorMessage();
  const insets = useSafeAreaInsets();
  const now = useServerNow();
  const isRejoinOffered =
    getJoinState(appointment, now) === 'open' && status !== 'visitClosed';
  const isRejoinPrimary = isRejoinOffered && FAILURES.includes(status);

  const getText = (): { title: string; message: string } => {
    if (status === 'joinFailed') {
      return {
        title: t('ended.joinFailedTitle'),
        message: getErrorMessage(state.joinError),
      };
    }
    if (status === 'dropped' && !isRejoinOffered) {
      return {
        title: t('ended.droppedLate.title'),
        message: t('ended.droppedLate.message'),
      };
    }
    const key =
      status === 'hungUp' && state.connectedAt === null
        ? 'leftWaitingRoom'
        : status;
    return {
      title: t(`ended.${key}.title`),
      message: t(`ended.${key}.message`),
    };
  };
  const { title, message } = getText();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ScrollView contentContainerStyle={styles.summary}>
        <IconCircle {...APPEARANCES[status]} size={96} />
        <Text
          role="heading"
          aria-live="assertive"
          variant="title"
          align="center"
        >
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </ScrollView>
      {isRejoinOffered && (
        <Button
          label={t('ended.rejoin')}
          variant={isRejoinPrimary ? 'primary' : 'outline'}
          onPress={() => onRejoin(state.settings.isAudioOnly)}
        />
      )}
      {isRejoinOffered &&
        status === 'dropped' &&
        !state.settings.isAudioOnly && (
          <Button
            label={t('ended.rejoinAudioOnly')}
            variant="outline"
            onPress={() => onRejoin(true)}
          />
        )}
      <Button
        label={t('ended.openAppointment')}
        variant={isRejoinPrimary ? 'text' : 'primary'}
        onPress={onExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
