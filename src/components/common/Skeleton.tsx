import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Easing } from 'react-native';

import { durations, opacities, radii, spacing, useTheme } from '../../theme';
import { useReducedMotion } from './useReducedMotion';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing placeholder for content that is loading. The default shape is one line of text. */
export function Skeleton({
  width = '100%',
  height = spacing.lg,
  radius = radii.full,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: durations.pulse,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, opacities.disabled, 1] });

  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.skeleton }}
    />
  );
}
