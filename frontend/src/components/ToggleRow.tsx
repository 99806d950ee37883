import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Row from './Row';
import Switch from './Switch';

type Props = {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A row that is one switch, to a thumb and to a screen reader. */
export default function ToggleRow({ title, detail, value, onChange, disabled = false }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      {({ pressed }) => (
        <Row title={title} detail={detail} action={<Switch isOn={value} faded={pressed || disabled} />} />
      )}
    </Pressable>
  );
}
