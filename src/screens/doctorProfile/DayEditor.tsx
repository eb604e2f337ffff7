import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { FieldErrors } from '../../services/api/apiError';
import { sizes, spacing } from '../../styles/tokens';
import {
  getWindowError,
  MAX_WINDOWS_PER_DAY,
  suggestWindow,
  type AvailabilityWindow,
} from './weeklyWindows';
import { WindowRow } from './WindowRow';

interface DayEditorProps {
  weekday: number;
  /** The whole week's windows. `fieldErrors` refers to their indexes. */
  windows: AvailabilityWindow[];
  fieldErrors: FieldErrors;
  onChange: (windows: AvailabilityWindow[]) => void;
  onCopy: () => void;
}

export function DayEditor({
  weekday,
  windows,
  fieldErrors,
  onChange,
  onCopy,
}: DayEditorProps): ReactElement {
  const { t } = useTranslation('doctorProfile');
  const { formatWeekday } = useFormatters();
  const day = formatWeekday(weekday);
  const otherWindows = windows.filter(window => window.weekday !== weekday);
  const dayWindows = windows.filter(window => window.weekday === weekday);
  const windowCount = dayWindows.length;
  const [disabledWindows, setDisabledWindows] = useState<AvailabilityWindow[]>(
    [],
  );

  const addWindow = (): void =>
    onChange([...windows, suggestWindow(windows, weekday)]);
  const disableDay = (): void => {
    setDisabledWindows(dayWindows);
    onChange(otherWindows);
  };
  const enableDay = (): void =>
    disabledWindows.length > 0
      ? onChange([...windows, ...disabledWindows])
      : addWindow();
  const renderWindow = (
    window: AvailabilityWindow,
    index: number,
  ): ReactElement | null =>
    window.weekday === weekday ? (
      <WindowRow
        key={index}
        window={window}
        errorCode={getWindowError(fieldErrors, index)}
        onChange={changed =>
          onChange(windows.map(item => (item === window ? changed : item)))
        }
        onRemove={() => onChange(windows.filter(item => item !== window))}
      />
    ) : null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" style={styles.day}>
          {day}
        </Text>
        {windowCount === 0 && (
          <Text variant="bodySmall" color="textMuted">
            {t('availability.dayOff')}
          </Text>
        )}
        <Switch
          label={day}
          value={windowCount > 0}
          onChange={isOn => (isOn ? enableDay() : disableDay())}
        />
      </View>
      {windows.map(renderWindow)}
      {windowCount > 0 && (
        <View style={styles.actions}>
          {windowCount < MAX_WINDOWS_PER_DAY && (
            <Button
              variant="text"
              size="compact"
              icon="add-circle-outline"
              label={t('availability.add')}
              accessibilityLabel={t('availability.addLabel', { day })}
              onPress={addWindow}
            />
          )}
          <Button
            variant="text"
            size="compact"
            icon="copy-outline"
            label={t('availability.copy.action')}
            accessibilityLabel={t('availability.copy.title', { day })}
            onPress={onCopy}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  day: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.md,
  },
});
