export const LANGUAGES = ['fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DECIMAL_SEPARATORS = { fr: ',', en: '.' } as const satisfies Record<Language, string>;

/** The first of `preferredCodes` that the app speaks, or French. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'fr';
}
