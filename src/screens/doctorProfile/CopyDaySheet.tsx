import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { WEEKDAYS } from './weeklyWindows';

interface CopyDaySheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

/** Asks which days take the hours of `sourceWeekday`. It is open while mounted. */
export function CopyDaySheet({
  sourceWeekday,
  onCopy,
  onClose,
}: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatWeekday } = useFormatters();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const hasTargets = targetWeekdays.length > 0;

  const toggleWeekday = (weekday: number): void =>
    setTargetWeekdays(
      targetWeekdays.includes(weekday)
        ? targetWeekdays.filter(target => target !== weekday)
        : [...targetWeekdays, weekday],
    );

  return (
    <ConfirmSheet
      isVisible
      title={t('availability.copy.title', {
        day: formatWeekday(sourceWeekday),
      })}
      message={t('availability.copy.message')}
      confirmLabel={
        hasTargets
          ? t('availability.copy.confirm')
          : t('availability.copy.chooseDays')
      }
      isConfirmDisabled={!hasTargets}
      onConfirm={() => {
        onCopy(targetWeekdays);
        onClose();
      }}
      onClose={onClose}
    >
      <ChipGroup
        allowsMultiple
        label={t('availability.copy.days')}
        options={WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(
          weekday => ({ value: weekday, label: formatWeekday(weekday) }),
        )}
        selectedValues={targetWeekdays}
        onPress={toggleWeekday}
      />
    </ConfirmSheet>
  );
}
