import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, radius, touchTarget } from './theme';
import Words from './Words';

type Props = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  title: string;
  detail?: string;
  titleLang?: string;
  detailLang?: string;
  /** Cuts the title and the detail to this many lines each. */
  lines?: number;
  onPress?: () => void;
  /** At the right: a control of its own, or an icon. */
  action?: ReactNode;
  /** Below the detail. */
  children?: ReactNode;
};

export default function Row({
  title,
  detail,
  titleLang,
  detailLang,
  lines,
  onPress,
  action,
  children,
  ...spoken
}: Props): ReactElement {
  const text = (
    <>
      <Words kind="strong" onSurface lang={titleLang} numberOfLines={lines}>
        {title}
      </Words>
      {!!detail && (
        <Words kind="note" onSurface lang={detailLang} numberOfLines={lines}>
          {detail}
        </Words>
      )}
      {children}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.text, pressed && styles.pressed]}
          {...spoken}
        >
          {text}
        </Pressable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {action && !onPress && <View style={styles.action}>{action}</View>}
      {action && onPress && (
        // A touch on an icon is a touch on the row. A control of its own takes the touch first.
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.action}>
          {action}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius, overflow: 'hidden', backgroundColor: colors.surface },
  text: {
    flex: 1,
    minHeight: touchTarget + 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    justifyContent: 'center',
    gap: 2,
  },
  pressed: { backgroundColor: colors.pressedSurface },
  action: { minWidth: touchTarget, paddingRight: 8, alignItems: 'center', justifyContent: 'center' },
});
