import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useRoutes } from '../routes';

/** `compact` puts them side by side, to leave room for the decks. */
type Props = { compact: boolean };

const WAYS = [
  { route: 'LanguagePicker', title: 'Add language deck', icon: 'language' },
  { route: 'PdfImport', title: 'From PDF', icon: 'document-text' },
  { route: 'FileImport', title: 'Import file', icon: 'folder-open' },
  { route: 'PasteImport', title: 'Paste text', icon: 'clipboard' },
] as const;

export default function WaysToAdd({ compact }: Props): ReactElement {
  const navigation = useRoutes();
  return (
    <View style={[styles.ways, compact && styles.wrapping]}>
      {WAYS.map(({ route, title, icon }, index) => (
        <Button
          key={route}
          kind={compact ? 'quiet' : index === 0 ? 'primary' : 'plain'}
          icon={compact ? undefined : icon}
          title={title}
          onPress={() => navigation.navigate(route)}
          style={styles.way}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: 8 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  way: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
