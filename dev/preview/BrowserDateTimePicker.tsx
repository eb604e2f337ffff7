import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/device/dateTimePicker';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  minuteInterval = 1,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel} aria-label={title}>
      <div style={styles.backdrop}>
        <form
          style={styles.dialog}
          onSubmit={event => {
            event.preventDefault();
            onConfirm(selection);
          }}
        >
          <strong>{title}</strong>
          <input
            required
            aria-label={title}
            data-testid="date-time-picker-input"
            type={mode}
            value={selection}
            min={minimumDate}
            max={maximumDate}
            step={mode === 'time' ? minuteInterval * 60 : undefined}
            onChange={event => setSelection(event.target.value)}
            style={styles.control}
          />
          <button data-testid="date-time-picker-confirm" style={styles.control}>
            {confirmLabel}
          </button>
          <button type="button" onClick={onCancel} style={styles.control}>
            {cancelLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: {
    flex: 1,
    display: 'grid',
    alignContent: 'center',
    padding: 24,
    background: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    display: 'grid',
    gap: 12,
    padding: 20,
    borderRadius: 14,
    background: '#FFFFFF',
    font: '16px system-ui',
  },
  control: { minHeight: 44, paddingInline: 12, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
