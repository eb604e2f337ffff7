import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../contexts/ApiContext';
import { useFormatters } from '../../i18n/useFormatters';
import { isApiError } from '../../services/api/apiError';
import { useAvailabilityPreview } from '../../services/api/availability';
import type { Schemas } from '../../services/api/types';
import { AffectedAppointmentsSheet } from './AffectedAppointmentsSheet';
import { CopyDaySheet } from './CopyDaySheet';
import { DayEditor } from './DayEditor';
import { SlotPreview } from './SlotPreview';
import { useAvailabilityChange } from './useAvailabilityChange';
import { useLeaveAfterSave } from './useLeaveAfterSave';
import { copyDay, getWindowError, WEEKDAYS } from './weeklyWindows';

type WeeklyHours = Omit<Schemas['Availability'], 'time_off'>;

const SLOT_LENGTHS = [15, 20, 30] as const;

/** Edits the weekly hours. The server's preview validates each change, so the rules exist once. */
export function AvailabilityEditor({
  saved,
}: {
  saved: WeeklyHours;
}): ReactElement {
  const { t } = useTranslation(['doctorProfile', 'common']);
  const { formatList, formatWeekday } = useFormatters();
  const isOnline = useIsOnline();
  const [editedHours, setEditedHours] = useState<WeeklyHours | null>(null);
  const [sourceWeekday, setSourceWeekday] = useState<number | null>(null);
  const { slot_minutes, windows } = editedHours ?? saved;
  const hours = { slot_minutes, windows };
  const previewQuery = useAvailabilityPreview(hours);
  const { isSaved, leaveScreen } = useLeaveAfterSave();
  const change = useAvailabilityChange(() =>
    leaveScreen(t('availability.saved')),
  );

  const fieldErrors = isApiError(previewQuery.error)
    ? previewQuery.error.fields
    : {};
  const invalidWeekdays = WEEKDAYS.filter(weekday =>
    windows.some(
      (window, index) =>
        window.weekday === weekday && getWindowError(fieldErrors, index),
    ),
  );
  const isInvalid = invalidWeekdays.length > 0;
  const needsFirstDay = windows.length === 0 && saved.windows.length === 0;

  const editHours = (changes: Partial<WeeklyHours>): void => {
    if (!change.isPending) {
      change.reset();
      setEditedHours({ ...hours, ...changes });
    }
  };

  return (
    <Screen
      title={t('availability.title')}
      offlineMessage={t('offline')}
      footer={
        <>
          {isInvalid ? (
            <Notice
              tone="danger"
              message={t('availability.invalidDays', {
                days: formatList(
                  invalidWeekdays.map(day => formatWeekday(day)),
                ),
              })}
            />
          ) : (
            <ErrorNotice error={change.error} />
          )}
          {previewQuery.data && !needsFirstDay && (
            <Text variant="caption" color="textMuted" align="center">
              {t('availability.slotCount', {
                count: previewQuery.data.slots.length,
              })}
            </Text>
          )}
          <Button
            label={
              needsFirstDay
                ? t('availability.chooseDay')
                : t('availability.save')
            }
            isLoading={change.isPending}
            isDisabled={!isOnline || isInvalid || needsFirstDay}
            onPress={() => change.requestSave(hours)}
          />
        </>
      }
    >
      <SectionHeader title={t('availability.slotLength')} />
      <Segments
        options={SLOT_LENGTHS.map(minutes => ({
          value: minutes,
          label: t('common:time.minutes', { count: minutes }),
        }))}
        value={slot_minutes}
        onChange={minutes => editHours({ slot_minutes: minutes })}
      />
      <SectionHeader
        title={t('availability.weeklyHours')}
        detail={t('common:time.cairoTime')}
      />
      {windows.length === 0 && (
        <Notice tone="primary" message={t('availability.intro')} />
      )}
      {WEEKDAYS.map(weekday => (
        <DayEditor
          key={weekday}
          weekday={weekday}
          windows={windows}
          fieldErrors={fieldErrors}
          onChange={changed => editHours({ windows: changed })}
          onCopy={() => setSourceWeekday(weekday)}
        />
      ))}
      {windows.length > 0 && !isInvalid && <SlotPreview query={previewQuery} />}
      {sourceWeekday !== null && (
        <CopyDaySheet
          sourceWeekday={sourceWeekday}
          onCopy={targetWeekdays =>
            editHours({
              windows: copyDay(windows, sourceWeekday, targetWeekdays),
            })
          }
          onClose={() => setSourceWeekday(null)}
        />
      )}
      <AffectedAppointmentsSheet change={change} />
      <DiscardGuard hasUnsavedChanges={editedHours !== null && !isSaved} />
    </Screen>
  );
}
