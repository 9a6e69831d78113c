export const LANGUAGES = ['fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DECIMAL_SEPARATORS = { fr: ',', en: '.' } as const satisfies Record<Language, string>;
