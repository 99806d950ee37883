import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { colors, radius } from './theme';
import { motionMs } from './useReducedMotion';

type Props = { flipped: boolean; face: (side: 'front' | 'back') => ReactNode };

const HALF_FLIP_MS = 125;

/** Only one face is ever mounted, swapped while the card is edge-on, so the answer cannot show early. */
export default function FlipCard({ flipped, face }: Props): ReactElement {
  const [angle] = useState(() => new Animated.Value(0));
  const [showsBack, setShowsBack] = useState(flipped);

  useEffect(() => {
    const isTurningAway = flipped !== showsBack;
    const turn = Animated.timing(angle, {
      toValue: isTurningAway ? 90 : 0,
      duration: motionMs(HALF_FLIP_MS),
      easing: isTurningAway ? Easing.in(Easing.quad) : Easing.out(Easing.quad),
      // The native driver stops while the app's Activity is paused, which is when the overlay runs.
      useNativeDriver: false,
    });
    turn.start(({ finished }) => {
      if (!finished || !isTurningAway) return;
      angle.setValue(-90);
      setShowsBack(flipped);
    });
    return () => turn.stop();
  }, [angle, flipped, showsBack]);

  const rotateY = angle.interpolate({ inputRange: [-90, 90], outputRange: ['-90deg', '90deg'] });
  return (
    <Animated.View style={[styles.card, { transform: [{ perspective: 1200 }, { rotateY }] }]}>
      {face(showsBack ? 'back' : 'front')}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.surface },
});
