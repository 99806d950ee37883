import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Switch from './Switch';
import { touchTarget } from './theme';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

/** A switch at the side of a row that does something else. The platform's own is smaller than a thumb. */
export default function Toggle({ label, value, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {({ pressed }) => <Switch isOn={value} faded={pressed} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: touchTarget, justifyContent: 'center' },
});
