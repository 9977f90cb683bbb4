import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, radii, SCREEN_MARGIN } from '../theme';

const pulseTiming = {
  duration: 700,
  isInteraction: false,
  useNativeDriver: Platform.select({ native: true, default: false }),
};

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Announces loading and pulses its SkeletonBlock children, unless motion is reduced. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let isMounted = true;
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(toValue => Animated.timing(opacity, { toValue, ...pulseTiming })),
      ),
    );
    void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      if (isMounted && !isMotionReduced) {
        pulse.start();
      }
    });
    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={t('loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 12, radius = 6 }: SkeletonBlockProps) {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }]} />;
}

interface SkeletonRowsProps {
  rowCount?: number;
  imageSize?: number;
  isImageRound?: boolean;
}

/** The skeleton of a list whose rows have a picture beside lines of text. */
export function SkeletonRows({ rowCount = 6, imageSize = 76, isImageRound }: SkeletonRowsProps) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            width={imageSize}
            height={imageSize}
            radius={isImageRound ? radii.pill : radii.control}
          />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '60%' : '48%'} height={14} />
            <SkeletonBlock width="75%" />
            {imageSize > 60 && <SkeletonBlock width="38%" />}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { backgroundColor: colors.skeleton },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 10 },
}));
