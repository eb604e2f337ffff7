import type { ComponentType } from 'react';

import type { Locale } from './locale';

/**
 * Values are wall-clock strings, so the device's time zone cannot shift them:
 * `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The initial selection. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  locale: Locale;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The system's modal picker. It is open while mounted; unmount it in both callbacks. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
