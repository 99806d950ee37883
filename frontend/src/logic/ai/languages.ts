/** The languages that the model reads and writes. */
export const AI_LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'ar', name: 'Arabic' },
  { code: 'zh', name: 'Chinese' },
  { code: 'fr', name: 'French' },
  { code: 'de', name: 'German' },
  { code: 'ja', name: 'Japanese' },
  { code: 'ko', name: 'Korean' },
  { code: 'pt', name: 'Portuguese' },
  { code: 'es', name: 'Spanish' },
] as const;

export const AI_LANGUAGE_NAMES = AI_LANGUAGES.map(({ name }) => name).join(', ');

export type AiLanguage = (typeof AI_LANGUAGES)[number];

/** Region and script make no difference: "pt-BR" is Portuguese. */
export function findAiLanguage(tag: string): AiLanguage | undefined {
  const code = tag.toLowerCase().split(/[-_]/)[0];
  return AI_LANGUAGES.find((language) => language.code === code);
}
