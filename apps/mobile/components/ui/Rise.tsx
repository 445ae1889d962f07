import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 50;

/** Fades its content up into place. A later `order` starts a moment later. */
export function Rise({ order = 0, children }: { order?: number; children: ReactNode }): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withDelay(order * STAGGER_MS, withTiming(1, { duration: 260 }))), [order, shown]);
  const motion = useAnimatedStyle(() => ({
    gap: 12,
    opacity: shown.get(),
    transform: [{ translateY: 10 * (1 - shown.get()) }],
  }));
  return <Animated.View style={motion}>{children}</Animated.View>;
}
