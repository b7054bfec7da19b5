import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '@/src/types/platform.type';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  lift: 'impactMedium',
  drop: 'impactHeavy',
} as const;

export function createHaptics(): Haptics {
  return { playFeedback: kind => trigger(FEEDBACK_TYPES[kind]) };
}
