type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerFeedback(feedback: HapticFeedback): void;
}
