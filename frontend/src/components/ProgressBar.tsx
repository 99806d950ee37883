import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from './theme';

/** `value` runs from 0 to 1. */
type Props = { label: string; value: number };

export default function ProgressBar({ label, value }: Props): ReactElement {
  const percent = Math.min(100, Math.max(0, value * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: 5, backgroundColor: colors.amber },
});
