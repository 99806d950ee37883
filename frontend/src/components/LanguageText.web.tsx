import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { languageOf } from '../logic/language/scripts';
import type OnPhone from './LanguageText';

export default function LanguageText({ lang, ...rest }: ComponentProps<typeof OnPhone>): ReactElement {
  const attributes = { lang: languageOf(rest.children ?? '', lang), dir: 'auto' };
  return <Text {...attributes} {...rest} />;
}
