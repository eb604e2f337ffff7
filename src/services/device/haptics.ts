export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsService {
  triggerFeedback(feedback: HapticFeedback): void;
}
