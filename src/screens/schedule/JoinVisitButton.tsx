import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useIsOnline, useServerNow } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { Schemas } from '../../services/api/types';
import { getJoinState } from '../../utils/appointment';
import { getDayDifference } from '../../utils/time';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'size' | 'variant'
> {
  appointment: Schemas['Appointment'];
}

/** Opens the pre-call check. Before the join window it is disabled and says when it opens. */
export function JoinVisitButton({
  appointment,
  ...buttonProps
}: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatInlineDateTime, formatTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useServerNow();
  const joinState = getJoinState(appointment, now);
  const opensAt = appointment.join_opens_at;

  function getLabel(): string {
    if (joinState !== 'not_open') {
      return appointment.doctor_joined_at === undefined
        ? t('join')
        : t('rejoin');
    }
    return getDayDifference(opensAt, now) === 0
      ? t('visit.joinOpensAt', { time: formatTime(opensAt) })
      : t('visit.joinOpensOn', { time: formatInlineDateTime(opensAt, now) });
  }

  return (
    <Button
      {...buttonProps}
      icon="videocam"
      label={getLabel()}
      isDisabled={joinState !== 'open' || !isOnline}
      onPress={() =>
        navigation.navigate('PreCall', { appointmentId: appointment.id })
      }
    />
  );
}
