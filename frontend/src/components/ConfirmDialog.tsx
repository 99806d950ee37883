import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import Button from './Button';
import Panel from './Panel';
import { colors } from './theme';
import Words from './Words';

type Props = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is lost. It shows for as long as it is mounted. */
export default function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Panel style={styles.dialog}>
          <Words kind="heading">{title}</Words>
          <Words>{message}</Words>
          <Button title={cancelTitle} onPress={onCancel} />
          <Button kind="danger" title={confirmTitle} onPress={onConfirm} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: 360, padding: 20, borderWidth: 1, borderColor: colors.line },
});
