/** Control characters other than the line feed, and unpaired surrogates. PostgreSQL rejects some of them. */
const UNSTORABLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cs}]/gu;

const LETTER_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ɛ: 'e',
  ɔ: 'o',
  ŋ: 'n',
  ɲ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
};

/** The form in which names are compared and searched: no case, accents, apostrophe variants or extra spaces. */
export function foldText(text: string): string {
  return text
    .replace(/[’‘ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæɛɔŋɲɓɗƙ]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Turns typed or pasted text into storable text without leading, trailing or repeated spaces. */
export function sanitizeText(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Prefers the spelling already in use, so that "boissons" joins "Boissons". */
export function findSpelling(text: string, spellingsInUse: string[]): string {
  return spellingsInUse.find((spelling) => foldText(spelling) === foldText(text)) ?? text;
}
