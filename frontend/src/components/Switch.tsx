import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from './theme';

type Props = { isOn: boolean; faded: boolean };

/** How a switch looks on a light surface. Toggle and ToggleRow take the touch. */
export default function Switch({ isOn, faded }: Props): ReactElement {
  return (
    <View style={[styles.track, isOn && styles.trackOn, faded && styles.faded]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    marginHorizontal: 7,
    padding: 4,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.mutedOnSurface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.onSurface, backgroundColor: colors.teal },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.mutedOnSurface },
  thumbOn: { backgroundColor: colors.onSurface },
  faded: { opacity: 0.5 },
});
