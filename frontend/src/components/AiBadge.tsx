import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from './theme';

export default function AiBadge(): ReactElement {
  return <Text style={styles.badge}>AI · check against source</Text>;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    fontSize: 13,
    fontWeight: 'bold',
    color: colors.onSurface,
    backgroundColor: colors.amber,
  },
});
