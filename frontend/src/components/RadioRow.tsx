import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, touchTarget } from './theme';
import Words from './Words';

type Props = { label: string; detail?: string; selected: boolean; onPress: () => void };

export default function RadioRow({ label, detail, selected, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Words kind="strong" onSurface>
          {label}
        </Words>
        {!!detail && (
          <Words kind="note" onSurface>
            {detail}
          </Words>
        )}
      </View>
      <View style={styles.ring}>{selected && <View style={styles.dot} />}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touchTarget,
    paddingHorizontal: 18,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 28,
    backgroundColor: colors.onGround,
  },
  pressed: { backgroundColor: colors.pressedSurface },
  text: { flexGrow: 1, flexShrink: 1 },
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.onSurface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.onSurface },
});
