import { languageOf } from '../logic/language/scripts';
import type { inLanguage as onPhone } from './inLanguage';

export const inLanguage: typeof onPhone = (text, lang, style) => ({
  style,
  lang: languageOf(text, lang),
  dir: 'auto',
});
