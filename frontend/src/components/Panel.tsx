import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gap, radius } from './theme';

export default function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: { padding: 16, gap, borderRadius: radius, backgroundColor: colors.panel },
});
