import type { Level } from '../library/model';

export const LEVELS: readonly Level[] = ['A1', 'A2', 'B1', 'B2'];

export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Spanish',
  de: 'German',
  fr: 'French',
  it: 'Italian',
  pt: 'Brazilian Portuguese',
  tr: 'Turkish',
  hi: 'Hindi',
  ja: 'Japanese',
  ko: 'Korean',
  zh: 'Simplified Chinese',
  nl: 'Dutch',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguagePair = { native: Language; target: Language };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as readonly Language[];
export const NATIVE_LANGUAGES: readonly Language[] = LANGUAGES.filter((language) => language !== 'nl');

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** What a speaker of this language can learn. Dutch is taught from English only. */
export function targetsFor(native: Language): Language[] {
  if (!NATIVE_LANGUAGES.includes(native)) return [];
  return LANGUAGES.filter((target) => target !== native && (target !== 'nl' || native === 'en'));
}

/** The first of these codes that can be learned from, and otherwise English. */
export function firstNativeLanguage(codes: (string | null)[]): Language {
  return codes.flatMap((code) => NATIVE_LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

/** A deck's `langPair`. */
export const pairCode = ({ native, target }: LanguagePair): string => `${native}-${target}`;

export function allPairs(): LanguagePair[] {
  return NATIVE_LANGUAGES.flatMap((native) => targetsFor(native).map((target) => ({ native, target })));
}
