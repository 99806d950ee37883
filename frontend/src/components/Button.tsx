import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';
import Icon, { type IconName } from './Icon';
import { colors, radius, touchTarget } from './theme';

type Props = {
  title: string;
  onPress: () => void;
  kind?: 'plain' | 'primary' | 'quiet' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  title,
  onPress,
  kind = 'plain',
  icon,
  disabled,
  style,
}: Props): ReactElement {
  const onDark = kind === 'quiet' || kind === 'danger';
  const color = disabled ? colors.mutedOnGround : onDark ? colors.onGround : colors.onSurface;
  return (
    <Pressable
      role="button"
      aria-label={title}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[disabled ? 'disabled' : kind],
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text style={[styles.title, { color }]}>{title}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget + 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  plain: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.amber },
  quiet: { backgroundColor: colors.ground, borderWidth: 1, borderColor: colors.mutedOnGround },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.line },
  pressed: { opacity: 0.7 },
  title: { flexShrink: 1, fontSize: 17, fontWeight: 'bold', textAlign: 'center' },
});
