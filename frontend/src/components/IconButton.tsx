import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Icon, { type IconName } from './Icon';
import { colors, touchTarget } from './theme';

type Props = { icon: IconName; label: string; onPress: () => void; color?: string; disabled?: boolean };

export default function IconButton({
  icon,
  label,
  onPress,
  color = colors.onGround,
  disabled,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, (pressed || disabled) && styles.faded]}
    >
      <Icon name={icon} color={color} size={26} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
});
