import { Badge } from '@dorobar/shared/components';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useServices } from '../../../services';

const SHEET_OPENING_MS = 250;

/** Scales in with haptic feedback. Reanimated skips the animation when motion is reduced. */
export function CheckInPoints({ points }: { points: number }) {
  const { t } = useTranslation('app');
  const { haptics } = useServices();
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    haptics.playFeedback('success');
    scale.set(withDelay(SHEET_OPENING_MS, withSpring(1, { duration: 500, dampingRatio: 0.45 })));
  }, [haptics, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Badge label={t('awardedPoints', { points })} tone="points" icon={faBolt} />
    </Animated.View>
  );
}
