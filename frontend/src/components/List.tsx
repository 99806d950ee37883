import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { gap } from './theme';
import Words from './Words';

type Props<Item> = FlatListProps<Item> & { header?: ReactNode; footer?: ReactNode; empty?: string };

/** Rows that are drawn only near the visible part, with the rest of the screen scrolling along. */
export default function List<Item>({ header, footer, empty, ...list }: Props<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      // On by default on Android, where a field in the header then loses focus as it scrolls away.
      removeClippedSubviews={false}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={empty ? <Words kind="note">{empty}</Words> : null}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: 24, gap: 8 },
  block: { paddingVertical: 4, gap },
});
