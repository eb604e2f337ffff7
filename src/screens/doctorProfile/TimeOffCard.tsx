import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useSaveAvailability } from '../../services/api/availability';
import type { Schemas } from '../../services/api/types';
import { getDayDifference } from '../../utils/time';

interface TimeOffCardProps {
  availability: Schemas['Availability'];
  /** One of `availability.time_off`. */
  period: Schemas['TimeOff'];
}

export function TimeOffCard({
  availability,
  period,
}: TimeOffCardProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatDay } = useFormatters();
  const isOnline = useIsOnline();
  const saveAvailability = useSaveAvailability();
  const [isConfirming, setIsConfirming] = useState(false);
  const dayCount = getDayDifference(period.end_date, period.start_date) + 1;
  const start = formatDay(period.start_date);
  const dates =
    dayCount === 1
      ? start
      : t('timeOff.range', { start, end: formatDay(period.end_date) });

  const removePeriod = (): void =>
    saveAvailability.mutate(
      {
        ...availability,
        time_off: availability.time_off.filter(item => item !== period),
      },
      { onSuccess: () => setIsConfirming(false) },
    );

  return (
    <Card>
      <MenuRow
        icon="airplane-outline"
        label={t('timeOff.dayCount', { count: dayCount })}
        description={dates}
        trailing={
          <IconButton
            icon="trash-outline"
            iconSize={20}
            color="textMuted"
            label={t('timeOff.removeLabel', { dates })}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('timeOff.removeTitle')}
        message={t('timeOff.removeMessage', { dates })}
        confirmLabel={t('timeOff.removeConfirm')}
        isLoading={saveAvailability.isPending}
        error={saveAvailability.error}
        onConfirm={removePeriod}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
