import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import LanguageText from './LanguageText';
import { colors } from './theme';

type Props = TextProps & {
  kind?: 'heading' | 'strong' | 'body' | 'note';
  onSurface?: boolean;
  lang?: string;
};

/** All running text: white on the ground, black on a surface. */
export default function Words({ kind = 'body', onSurface, lang, style, ...rest }: Props): ReactElement {
  const plain = onSurface ? colors.onSurface : colors.onGround;
  const muted = onSurface ? colors.mutedOnSurface : colors.mutedOnGround;
  return (
    <LanguageText
      lang={lang}
      role={kind === 'heading' ? 'heading' : undefined}
      style={[styles.text, styles[kind], { color: kind === 'note' ? muted : plain }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  heading: { fontSize: 20, fontWeight: 'bold' },
  strong: { fontSize: 17, fontWeight: 'bold' },
  body: { fontSize: 16 },
  note: { fontSize: 14 },
});
