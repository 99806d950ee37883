import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, touchTarget } from './theme';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

/** A switch for a light surface. The platform's own is smaller than a thumb. */
export default function Toggle({ label, value, onChange, disabled }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.faded]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: 64, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.5 },
  track: {
    width: 50,
    height: 30,
    padding: 4,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.mutedOnSurface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.onSurface, backgroundColor: colors.teal },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.mutedOnSurface },
  thumbOn: { backgroundColor: colors.onSurface },
});
