import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import RadioRow from './RadioRow';
import Words from './Words';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Puts short options side by side, wrapping. */
  inline?: boolean;
};

export default function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  inline,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Words kind="strong">{label}</Words>
      <View role="radiogroup" aria-label={label} style={[styles.group, inline && styles.inline]}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
});
