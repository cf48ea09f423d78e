import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  useAnimatedValue,
} from 'react-native';

export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      isOn => isOn && setIsReduced(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** The app's one animation: short, and instant where the user has asked for less motion. */
export function glide(
  value: Animated.Value,
  toValue: number,
  isReduced: boolean,
) {
  Animated.timing(value, {
    toValue,
    duration: isReduced ? 0 : 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** An animated value that glides to `target` whenever that changes. */
export function useGlide(target: number, start = target) {
  const value = useAnimatedValue(start);
  const isReduced = useReducedMotion();
  useEffect(() => {
    glide(value, target, isReduced);
    return () => value.stopAnimation();
  }, [value, target, isReduced]);
  return value;
}
