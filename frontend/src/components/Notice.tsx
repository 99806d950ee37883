import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from './Button';
import Panel from './Panel';
import { colors } from './theme';
import Words from './Words';

type Props = {
  /** With no text nothing shows, so an error can be passed as it is. */
  text: string | null | undefined;
  title?: string;
  kind?: 'error' | 'info';
  action?: { title: string; onPress: () => void };
};

export default function Notice({ text, title, kind = 'error', action }: Props): ReactElement | null {
  if (!text) return null;
  return (
    <Panel role={kind === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles[kind]}>
      {title && <Words kind="strong">{title}</Words>}
      <Words>{text}</Words>
      {action && <Button {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  error: { backgroundColor: colors.danger },
  info: { borderWidth: 1, borderColor: colors.amber },
});
