import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';

type Props = { onUnlock: () => void };

export default function LockScreen({ onUnlock }: Props): ReactElement {
  return (
    <View style={styles.screen}>
      <Button kind="quiet" icon="lock-open" title="Unlock" onPress={onUnlock} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
