import { findAiLanguage } from '../ai/languages';

export const OTHER_LANGUAGE = 'other';

/** Kana come before Han, since Japanese has both. Persian and Urdu have letters that Arabic lacks. */
const BY_SCRIPT: [string, RegExp, number][] = [
  ['ja', /[\u3041-\u30FA]/g, 0.1],
  ['ko', /[\uAC00-\uD7A3]/g, 0.15],
  ['zh', /[\u4E00-\u9FFF]/g, 0.15],
  [OTHER_LANGUAGE, /[پچژگ]/g, 0.005],
  ['ar', /[\u0621-\u064A]/g, 0.2],
];

/** Frequent words that the other four languages, and their near relatives, hardly use. */
const BY_WORDS: Record<string, string[]> = {
  en: ['the', 'and', 'that', 'with', 'are', 'from'],
  es: ['el', 'los', 'las', 'y', 'por', 'más'],
  fr: ['les', 'et', 'est', 'une', 'dans', 'pour'],
  de: ['und', 'das', 'ist', 'eine', 'mit', 'von'],
  pt: ['não', 'uma', 'os', 'com', 'são', 'em'],
};

/**
 * The language to offer first. The text outranks what the PDF declares, which is often only
 * the language of the program that made it.
 */
export function likelyLanguage(sample: string, declared: string | null): string {
  const byScript = BY_SCRIPT.find(
    ([, letters, least]) => (sample.match(letters)?.length ?? 0) > sample.length * least,
  );
  if (byScript) return byScript[0];
  const words = sample.toLowerCase().split(/\s+/);
  const [best] = Object.entries(BY_WORDS)
    .map(([code, common]) => ({ code, count: words.filter((word) => common.includes(word)).length }))
    .sort((a, b) => b.count - a.count);
  if (best && best.count >= Math.max(2, words.length * 0.025)) return best.code;
  return findAiLanguage(declared ?? '')?.code ?? OTHER_LANGUAGE;
}
