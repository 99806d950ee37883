import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { languageOf, startsRightToLeft } from '../logic/language/scripts';

type Props = TextProps & { lang: string | undefined; children?: string };

/** A card's text. `lang` is undefined where the language is not known. */
export default function LanguageText({ lang, style, ...rest }: Props): ReactElement {
  const text = rest.children ?? '';
  const isJapanese = languageOf(text, lang) === 'ja';
  return (
    <Text
      style={[style, isJapanese && styles.japanese, startsRightToLeft(text) && styles.rightToLeft]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Text has no locale on Android, where the phone's language picks between Chinese and Japanese shapes.
  // app.json puts this font in the APK's assets. Bold would look for a second file and get the system font.
  japanese: { fontFamily: 'NotoSansJP_500Medium', fontWeight: 'normal', includeFontPadding: false },
  // Android orders such text by itself, but starts its lines on the layout's side.
  rightToLeft: { direction: 'rtl' },
});
