import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

type Props = TextProps & { lang: string | undefined };

/** Text in a known language. */
export default function LanguageText({ lang, ...text }: Props): ReactElement {
  return <Text accessibilityLanguage={lang} {...text} />;
}
