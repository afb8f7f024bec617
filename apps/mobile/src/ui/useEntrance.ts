import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const nativeDriver = Platform.OS !== 'web';

/** A style that lifts its view into place when it first shows. */
export function useEntrance(rise: number): {
  transform: { translateY: Animated.AnimatedInterpolation<number> }[];
} {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.bezier(0.2, 0.8, 0.2, 1);
    const lift = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing,
      useNativeDriver: nativeDriver,
    });
    lift.start();
    return () => lift.stop();
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return { transform: [{ translateY }] };
}
