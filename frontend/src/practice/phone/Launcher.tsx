import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Cow from '../../components/Cow';
import Icon from '../../components/Icon';
import { colors } from '../../components/theme';
import Words from '../../components/Words';
import { OWN_APP, type SimulatedDevice } from '../simulatedDevice';
import { PHONE_APPS } from './phoneApps';

type Props = { device: SimulatedDevice };

export default function Launcher({ device }: Props): ReactElement {
  const tile = (
    packageId: string,
    label: string,
    backgroundColor: string,
    picture: ReactNode,
  ): ReactElement => (
    <Pressable
      key={packageId}
      role="button"
      onPress={() => device.open(packageId)}
      style={({ pressed }) => [styles.app, pressed && styles.pressed]}
    >
      <View style={[styles.icon, { backgroundColor }]}>{picture}</View>
      <Words style={styles.label}>{label}</Words>
    </Pressable>
  );
  return (
    <ScrollView style={styles.launcher} contentContainerStyle={styles.grid}>
      {tile(OWN_APP, 'Swipe Study', colors.amber, <Cow size={54} />)}
      {PHONE_APPS.map(({ packageId, label, icon, color }) =>
        tile(packageId, label, color, <Icon name={icon} color={colors.onSurface} size={32} />),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  launcher: { backgroundColor: '#16233A' },
  grid: { paddingVertical: 56, flexDirection: 'row', flexWrap: 'wrap', rowGap: 28 },
  app: { width: '33.3%', alignItems: 'center', gap: 8 },
  pressed: { opacity: 0.6 },
  icon: { width: 64, height: 64, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '100%', textAlign: 'center' },
});
