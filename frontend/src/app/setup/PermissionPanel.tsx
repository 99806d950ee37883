import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Panel from '../../components/Panel';
import { colors } from '../../components/theme';
import Words from '../../components/Words';

type Props = { title: string; status: string; children: ReactNode };

export default function PermissionPanel({ title, status, children }: Props): ReactElement {
  return (
    <Panel>
      <View role="status" accessible aria-label={`${title}: ${status}`} style={styles.top}>
        <Words kind="strong">{title}</Words>
        <Text style={[styles.status, status === 'On' ? styles.on : styles.off]}>{status}</Text>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  status: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12, fontSize: 14, fontWeight: 'bold' },
  on: { color: colors.onSurface, backgroundColor: colors.teal },
  off: { color: colors.onGround, backgroundColor: colors.danger },
});
