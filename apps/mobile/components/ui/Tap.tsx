import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View, type PressableProps, type Role } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

interface Props extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  /** Classes that place the control. `className` styles its face. */
  frame?: string;
  children: ReactNode;
}

const SPRING = { damping: 18, stiffness: 380, mass: 0.6 };
/** Less contrast darkens a light face and lightens a dark one. */
const HOVER = 'web:hover:contrast-[.94]';
/** The keys that react-native-web leaves unanswered, by role. */
const MISSED_KEYS: Partial<Record<Role, string>> = { checkbox: ' ', radio: ' ', tab: ' ', link: 'Enter' };

function answerKey(key: string | undefined, onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Anything that can be pressed: it springs, and dims so that the press also shows with motion reduced. */
export function Tap({ frame, className, role = 'button', children, ...props }: Props): ReactElement {
  const pressed = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    flexGrow: 1,
    opacity: 1 - 0.2 * pressed.get(),
    transform: [{ scale: 1 - 0.025 * pressed.get() }],
  }));
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && !props.disabled && answerKey(MISSED_KEYS[role], props.onPress))}
      role={role}
      className={clsx('rounded-xl', frame)}
      onPressIn={() => pressed.set(withSpring(1, SPRING))}
      onPressOut={() => pressed.set(withSpring(0, SPRING))}
    >
      <Animated.View style={motion}>
        <View className={clsx('min-h-12 grow', props.disabled ? 'opacity-45' : HOVER, className)}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
