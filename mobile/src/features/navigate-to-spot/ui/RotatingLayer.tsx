import { getSignedAngle } from '@pinecap/mobile/entities/position';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

const ROTATION_DURATION_MS = 250;

/** Fills its parent and animates to `degrees` the short way round, also across north. */
export function RotatingLayer({ degrees, children }: { degrees: number; children: ReactNode }) {
  const [animatedDegrees] = useState(() => new Animated.Value(degrees));
  const [rotate] = useState(() =>
    animatedDegrees.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] }),
  );
  const unwrappedDegrees = useRef(degrees);

  useEffect(() => {
    unwrappedDegrees.current += getSignedAngle(unwrappedDegrees.current, degrees);
    Animated.timing(animatedDegrees, {
      toValue: unwrappedDegrees.current,
      duration: ROTATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [animatedDegrees, degrees]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
      {children}
    </Animated.View>
  );
}
