import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Transform = 'translateX' | 'translateY' | 'scale' | 'rotateY';

interface Motion {
  durationMs: number;
  transform?: [name: Transform, outputRange: number[] | string[]];
  /** With reduce-motion on, the view appears at once instead of fading. */
  isInstantWhenReduced?: boolean;
}

const MOTIONS = {
  feedback: { durationMs: 220, isInstantWhenReduced: true },
  verdict: { durationMs: 220, transform: ['translateY', [16, 0]], isInstantWhenReduced: true },
  step: { durationMs: 200, transform: ['translateX', [16, 0]] },
  flip: { durationMs: 280, transform: ['rotateY', ['90deg', '0deg']] },
  scrim: { durationMs: 240 },
  sheet: { durationMs: 240, transform: ['translateY', [120, 0]] },
  toast: { durationMs: 240, transform: ['translateY', [16, 0]] },
  outcome: { durationMs: 120, isInstantWhenReduced: true },
  reward: { durationMs: 320, transform: ['scale', [0.8, 1]] },
} satisfies Record<string, Motion>;

interface AppearProps extends Pick<ViewProps, 'onLayout'> {
  motion: keyof typeof MOTIONS;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Animates its children in when it mounts. They take input from the first frame. */
export function Appear({ motion, delayMs = 0, style, ...view }: AppearProps) {
  const { durationMs, transform, isInstantWhenReduced }: Motion = MOTIONS[motion];
  const isReduced = useReducedMotion();
  const isInstant = isReduced && isInstantWhenReduced;
  const [progress] = useState(() => new Animated.Value(isInstant ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      delay: delayMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs, delayMs]);

  const movement = transform &&
    !isReduced && {
      transform: [
        { perspective: 1000 },
        { [transform[0]]: progress.interpolate({ inputRange: [0, 1], outputRange: transform[1] }) },
      ],
    };
  return <Animated.View {...view} style={[style, { opacity: progress }, movement as ViewStyle]} />;
}
