import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Icon from './Icon';
import { colors, touchTarget } from './theme';
import Words from './Words';

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

export default function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        color={checked ? colors.amber : colors.onGround}
        size={30}
      />
      <Words kind="strong">{label}</Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  pressed: { opacity: 0.6 },
});
