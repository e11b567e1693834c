/** Paper animates a change of `visible` only, and our overlays are visible from their mount. */
import { useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const ENTRANCE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Goes from 0 to 1 after the mount, and at once if the phone is set to reduce motion. */
function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTRANCE_TIMING)), [progress]);
  return progress;
}

/** Fills its parent. */
export function FadeInView({ children }: Pick<ViewProps, 'children'>) {
  const progress = useEntranceProgress();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

/** Starts `distance` below its position. */
export function SlideInView({ distance, style, ...props }: ViewProps & { distance: number }) {
  const progress = useEntranceProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
