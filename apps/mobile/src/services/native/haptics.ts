import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../device';

const feedbackTypes = { selection: 'selection', success: 'notificationSuccess' } as const;

export const haptics: HapticsService = {
  playFeedback: kind => trigger(feedbackTypes[kind]),
};
